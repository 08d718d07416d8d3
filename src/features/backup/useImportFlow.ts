import { useState } from 'react';

import type { DialogProps } from '@/components/Dialog';
import { useRestore } from '@/features/billing/useBilling';
import { FREE_OPEN_ITEM_LIMIT } from '@/features/returns/freeLimit';
import { useSaveProductImages } from '@/features/returns/useProductImage';
import { useActionMutation } from '@/features/storage/useActionMutation';
import { formatCount } from '@/lib/text';

import { importBackup, type ImportResult, pickBackup } from './backupActions';
import { describeImportError, describeImportResult } from './importMessages';
import type { BackupFile } from './parseBackup';

type ImportStep =
  | { name: 'confirmation'; backup: BackupFile; overLimitCount: number; notice?: string }
  | { name: 'result'; result: ImportResult }
  | { name: 'error'; error: Error };

interface ImportFlow {
  start(): void;
  isBusy: boolean;
  /** One dialog serves every step, because iOS cannot swap one modal for another. */
  dialog: DialogProps | null;
}

export function useImportFlow(): ImportFlow {
  const [step, setStep] = useState<ImportStep | null>(null);
  const saveProductImages = useSaveProductImages();
  const onError = (error: Error): void => setStep({ name: 'error', error });
  const onClose = (): void => setStep(null);

  const importing = useActionMutation('importBackup', importBackup, {
    onSuccess(result, { backup }) {
      if (!result.isCommitted) {
        return setStep({ name: 'confirmation', backup, overLimitCount: result.overLimitCount });
      }
      setStep({ name: 'result', result });
      saveProductImages(result.items.filter((item) => item.status === 'open'));
    },
    onError,
  });
  const picking = useActionMutation('pickBackup', pickBackup, {
    onSuccess(backup) {
      if (backup) importing.mutate({ backup, confirmedOverLimitCount: 0 });
    },
    onError,
  });
  const restore = useRestore(({ isOwned, message }) => {
    if (step?.name !== 'confirmation') return;
    if (isOwned) importing.mutate({ backup: step.backup, confirmedOverLimitCount: 0 });
    else setStep({ ...step, notice: message });
  });

  function getDialog(currentStep: ImportStep): DialogProps {
    switch (currentStep.name) {
      case 'error':
        return {
          ...describeImportError(currentStep.error),
          icon: 'file-alert-outline',
          tone: 'danger',
          closeLabel: 'OK',
          onClose,
        };
      case 'result':
        return {
          title: 'Backup imported',
          message: describeImportResult(currentStep.result),
          icon: 'check',
          closeLabel: 'OK',
          onClose,
        };
      case 'confirmation': {
        const { backup, overLimitCount, notice } = currentStep;
        return {
          title: `Import ${formatCount(overLimitCount, 'return')} as done?`,
          message: `The free plan keeps ${FREE_OPEN_ITEM_LIMIT} returns open. The rest go to Done, with no reminders. If you bought Keepby Pro, restore it to keep them all open.`,
          icon: 'tray-arrow-down',
          notice,
          actions: [
            {
              label: 'Import anyway',
              isBusy: importing.isPending,
              isDisabled: restore.isPending,
              onPress: () => importing.mutate({ backup, confirmedOverLimitCount: overLimitCount }),
            },
            {
              label: 'Restore purchase',
              variant: 'tinted',
              isBusy: restore.isPending,
              onPress: restore.start,
            },
          ],
          closeLabel: 'Cancel',
          onClose,
        };
      }
    }
  }

  return {
    start: () => picking.mutate(),
    isBusy: picking.isPending || importing.isPending,
    dialog: step && getDialog(step),
  };
}
