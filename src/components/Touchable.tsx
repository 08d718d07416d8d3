import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityRole,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, size } from '@/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role'> {
  label: string;
  role: AccessibilityRole;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 48 dp target and press feedback. */
export function Touchable({ label, role, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole={role}
      accessibilityLabel={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touchTarget, minHeight: size.touchTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
