import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { BackupSection } from '@/features/backup/components/BackupSection';
import { RestoreSection } from '@/features/billing/components/RestoreSection';
import { UpgradeCard } from '@/features/billing/components/UpgradeCard';
import { ExportSection } from '@/features/exports/components/ExportSection';
import { NotificationBanner } from '@/features/reminders/components/NotificationBanner';
import { PrivacySection } from '@/features/settings/components/PrivacySection';
import { ReminderSection } from '@/features/settings/components/ReminderSection';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen header={<ScreenHeader title="Settings" exit="back" onExit={navigation.goBack} />}>
      <UpgradeCard onUpgrade={() => navigation.navigate('Paywall', { reason: 'upgrade' })} />
      <NotificationBanner blockedMessage="Notifications are off for Keepby in your phone’s settings, so reminders can’t reach you." />
      <ReminderSection
        onUpgrade={() => navigation.navigate('Paywall', { reason: 'reminderDays' })}
      />
      <BackupSection />
      <ExportSection onUpgrade={() => navigation.navigate('Paywall', { reason: 'exports' })} />
      <RestoreSection />
      <PrivacySection />
      <Text variant="caption" color="textMuted" isCentered>
        {`Keepby ${appVersion}`}
      </Text>
    </Screen>
  );
}
