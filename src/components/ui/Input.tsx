import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  fontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme/theme';
import { createStyles, useTheme } from '../../theme/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** A unit or an IconButton at the right edge. */
  accessory?: ReactNode;
}

export function Input({
  isInvalid,
  accessory,
  onBlur,
  style,
  ...props
}: InputProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Component = isInSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <Component
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={fontScales.maxBody}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {accessory}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: tones.primary.solid, backgroundColor: colors.page },
  invalid: { borderColor: tones.danger.solid },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: sizes.multilineInput, textAlignVertical: 'top' },
}));
