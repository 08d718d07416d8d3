import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  background?: ColorName;
  content: ColorName;
}

const BUTTON_VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tinted: { background: 'primarySurface', content: 'primary' },
  neutral: { background: 'surfaceMuted', content: 'text' },
  danger: { background: 'danger', content: 'onDanger' },
  mint: { background: 'summaryBar', content: 'onSummaryBar' },
  inverse: { background: 'toast', content: 'onToast' },
  text: { content: 'primary' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, content }: ButtonColors = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[style, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.pill,
          isSmall ? styles.small : styles.regular,
          background ? { backgroundColor: colors[background] } : styles.unfilled,
        ]}
      >
        {isBusy && <Spinner color={content} />}
        {icon && !isBusy && <Icon name={icon} size={isSmall ? 17 : 20} color={content} />}
        <Text
          variant={isSmall ? 'control' : 'cardTitle'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  regular: { minHeight: size.control, gap: spacing.sm, paddingHorizontal: spacing.xl },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14 },
  unfilled: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
