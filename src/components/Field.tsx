import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, size, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control and its error below. The control repeats `label` for screen readers. */
export function Field({ label, error, style, children }: FieldProps): ReactElement {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionMedium" color="textMuted" style={styles.caption}>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text
          accessibilityRole="alert"
          variant="captionMedium"
          color="danger"
          style={styles.caption}
        >
          {error}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
