import NativeDateTimePicker from '@react-native-community/datetimepicker';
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

/** A dialog on Android, which closes with the choice; inline on iOS. */
export function DateTimePicker({
  colorScheme,
  onChange,
  onClose,
  ...props
}: DateTimePickerProps) {
  const isInline = Platform.OS === 'ios';
  const inlineDisplay = props.mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      {...props}
      display={isInline ? inlineDisplay : 'default'}
      themeVariant={colorScheme}
      onDismiss={onClose}
      onValueChange={(_event, value) => {
        if (!isInline) {
          onClose();
        }
        onChange(value);
      }}
    />
  );
}
