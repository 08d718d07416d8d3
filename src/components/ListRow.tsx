import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import { useIsMinimalLayout } from '@/theme/useTheme';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowContentProps {
  /** An icon name, or an element to show in place of the icon badge. */
  icon: IconName | ReactElement;
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

function RowContent({ icon, title, subtitle, accessory }: RowContentProps): ReactElement {
  const isMinimalLayout = useIsMinimalLayout();
  const leading = typeof icon === 'string' ? <IconBadge icon={icon} /> : icon;
  return (
    <View style={styles.row}>
      {!isMinimalLayout && leading}
      <View style={styles.text}>
        <Text variant="bodyMedium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

function joinLabel(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** A row that is not a control. Its `accessory` may be one, and must then stay focusable. */
export function InfoRow(content: RowContentProps): ReactElement {
  return (
    <View accessible={!content.accessory}>
      <RowContent {...content} />
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress(): void;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Marks a row that needs the upgrade. */
  isLocked?: boolean;
}

export function ListRow({
  onPress,
  isBusy = false,
  isDisabled = false,
  isLocked = false,
  accessory = <Icon name="chevron-right" color="textMuted" />,
  ...content
}: ListRowProps): ReactElement {
  const idleAccessory = isLocked ? <Badge label="Pro" icon="lock-outline" /> : accessory;
  return (
    <Touchable
      role="button"
      label={joinLabel(content.title, content.subtitle, isLocked && 'needs Keepby Pro')}
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
    >
      <RowContent {...content} accessory={isBusy ? <Spinner /> : idleAccessory} />
    </Touchable>
  );
}

interface ToggleRowProps extends Omit<RowContentProps, 'accessory'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleRow({ isOn, onChange, ...content }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={joinLabel(content.title, content.subtitle)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} accessory={<Toggle isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  text: { flex: 1, paddingVertical: 10 },
});
