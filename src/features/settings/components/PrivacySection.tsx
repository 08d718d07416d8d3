import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow, ToggleRow } from '@/components/ListRow';
import { showErrorToast, showToast } from '@/components/Toast';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { useStoredData } from '@/features/storage/useStoredData';

import { shareCrashLog } from '../settingsActions';
import { useUpdateSettings } from '../useUpdateSettings';
import { PrivacySheet } from './PrivacySheet';

export function PrivacySection(): ReactElement {
  const { crashReportsEnabled } = useStoredData().settings;
  const updateSettings = useUpdateSettings();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const sharing = useActionMutation('shareCrashLog', shareCrashLog, {
    onSuccess(status) {
      if (status === 'empty') showToast({ message: 'The log is empty. Nothing has gone wrong.' });
    },
    onError: () => showErrorToast('Couldn’t share the log. Try again.'),
  });
  return (
    <>
      <ListGroup title="Privacy">
        <ListRow
          icon="shield-check-outline"
          title="Your privacy"
          subtitle="No account, ads or tracking"
          onPress={() => setIsNoteOpen(true)}
        />
        <ToggleRow
          icon="bug-outline"
          title="Crash reports"
          subtitle="Kept in a log on this phone"
          isOn={crashReportsEnabled}
          onChange={(isOn) => updateSettings({ crashReportsEnabled: isOn })}
        />
        {crashReportsEnabled && (
          <ListRow
            icon="export-variant"
            title="Share crash log"
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        )}
      </ListGroup>
      {isNoteOpen && <PrivacySheet onClose={() => setIsNoteOpen(false)} />}
    </>
  );
}
