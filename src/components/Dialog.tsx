import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { Text } from './Text';
import type { Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

export interface DialogProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The outcome of one of `actions`, since a toast would appear behind the dialog. */
  notice?: string;
  /** Buttons above the closing button. */
  actions?: readonly ButtonProps[];
  closeLabel: string;
  onClose(): void;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  notice,
  actions = [],
  closeLabel,
  onClose,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title} ${message}`);
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content} bounces={false}>
          <View style={styles.summary}>
            <IconBadge icon={icon} tone={tone} size={56} />
            <Text accessibilityRole="header" variant="title" isCentered style={styles.title}>
              {title}
            </Text>
            <Text color="textMuted" isCentered style={styles.message}>
              {message}
            </Text>
          </View>
          {notice !== undefined && <Banner message={notice} />}
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button
            label={closeLabel}
            variant={actions.length > 0 ? 'neutral' : 'primary'}
            onPress={onClose}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  summary: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.md },
  title: { marginTop: spacing.md, marginBottom: 6 },
  message: { alignSelf: 'stretch' },
}));
