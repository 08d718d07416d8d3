import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { durationMs, size, spacing } from '@/theme/metrics';
import { getMaxFontScale, typography } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

import { Field, useFieldStyles } from './Field';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  accessory,
  style,
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef<TextInput>(null);

  // With the native autoFocus, Android asks for the keyboard before a modal's window has focus.
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => input.current?.focus(), durationMs.slow);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <Field label={label} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        <TextInput
          ref={input}
          accessibilityLabel={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }, accessory ? styles.beforeAccessory : null]}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: spacing.lg,
    // A multi-line input aligns its text to the top, so the padding centers a single line.
    paddingTop: 15,
    paddingBottom: 15,
    // The enclosing box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  beforeAccessory: { paddingRight: spacing.sm },
  accessory: { paddingRight: 7 },
});
