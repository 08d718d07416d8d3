import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Field, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  icon: IconName;
  error?: string;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  label,
  value,
  icon,
  error,
  onPress,
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        role="button"
        label={`${label}, ${value}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.box, error !== undefined && fieldStyles.invalid]}
      >
        <Text variant="input" style={styles.value}>
          {value}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  value: { flex: 1 },
});
