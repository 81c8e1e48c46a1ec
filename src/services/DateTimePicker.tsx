import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: Date): void;
  onClose(): void;
}

/** The library's component reopens the dialog on every render, which resets the selection. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const handleDismiss = useEffectEvent(onClose);
  const handleSelection = useEffectEvent((selectedValue: Date) => {
    onClose();
    onChange(selectedValue);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onDismiss: () => handleDismiss(),
      onValueChange: (_event, selectedValue) => handleSelection(selectedValue),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function InlinePicker({
  mode,
  value,
  minimumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      accessibilityLabel={accessibilityLabel}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

/** A dialog on Android, which closes with the selection; inline on iOS. */
export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}
