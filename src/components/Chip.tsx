import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  text: string;
  /** The accessibility label, when `text` is abbreviated. */
  label?: string;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ text, label = text, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" label={label} aria-checked={isSelected} onPress={onPress}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        <Text variant="control" color={isSelected ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 2 },

  chip: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
