import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(onChange = jest.fn()) {
  return (
    <DateTimePicker
      mode="date"
      value={new Date('2030-03-10T12:00')}
      colorScheme="light"
      accessibilityLabel="Due date"
      onChange={onChange}
      onClose={jest.fn()}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('a re-render does not reopen the Android dialog', () => {
  const { rerender } = render(buildPicker());

  rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the Android selection reaches the latest onChange', () => {
  const onChange = jest.fn();
  const selectedDate = new Date('2030-03-15T12:00');
  render(buildPicker()).rerender(buildPicker(onChange));

  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  dialog.onValueChange!({} as never, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

test('unmounting dismisses the Android dialog', () => {
  render(buildPicker()).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
