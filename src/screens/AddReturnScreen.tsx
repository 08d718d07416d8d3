import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DetailsSection } from '@/features/returns/form/DetailsSection';
import { LinkInstructions } from '@/features/returns/form/LinkInstructions';
import { LinkSection } from '@/features/returns/form/LinkSection';
import { useAddForm } from '@/features/returns/form/useAddForm';
import { countFreeSlots, FREE_OPEN_ITEM_LIMIT, FreeLimitError } from '@/features/returns/freeLimit';
import { createReturn } from '@/features/returns/returnActions';
import { useSaveProductImages } from '@/features/returns/useProductImage';
import { SAVE_FAILED_MESSAGE, useActionMutation } from '@/features/storage/useActionMutation';
import { useStoredData } from '@/features/storage/useStoredData';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

export function AddReturnScreen({ navigation, route }: ScreenProps<'AddReturn'>): ReactElement {
  const { haptics } = useServices();
  const data = useStoredData();
  const form = useAddForm(route.params?.linkText ?? '');
  const saveProductImages = useSaveProductImages();
  const saving = useActionMutation('createReturn', createReturn);
  const isSaving = saving.isPending || saving.isSuccess;
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'limit' });

  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.hasChanges, ({ data: { action } }) => {
    // Only a successful save replaces this screen.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function saveReturn(): void {
    Keyboard.dismiss();
    const newReturn = form.submit();
    if (!newReturn) return;
    saving.mutate(newReturn, {
      onSuccess() {
        haptics.playLightImpact();
        saveProductImages([newReturn]);
        navigation.replace('Detail', { itemId: newReturn.id });
      },
      onError(error) {
        if (error instanceof FreeLimitError) openPaywall();
      },
    });
  }

  const hasWriteFailed = saving.isError && !(saving.error instanceof FreeLimitError);
  const isReading = form.productLink.status === 'reading';

  // A link is read before it can be saved, so that it never gets the details of another one.
  function renderMainButton(): ReactElement {
    if (form.hasUnreadLink) return <Button label="Continue" onPress={form.readLink} />;
    if (!form.showsDetails)
      return <Button label="Paste link" icon="content-paste" onPress={form.pasteLink} />;
    return (
      <Button
        label="Save return"
        isBusy={isSaving}
        isDisabled={isReading && form.draft.title === ''}
        onPress={saveReturn}
      />
    );
  }

  const footer = (
    <>
      {hasWriteFailed && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
      {form.errorSummary !== undefined && <Banner tone="danger" message={form.errorSummary} />}
      {renderMainButton()}
      {(form.hasUnreadLink || !form.showsDetails) && (
        <Button label="Skip link" variant="text" onPress={form.skipLink} />
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Add return" exit="close" onExit={navigation.goBack} />}
      footer={footer}
    >
      {countFreeSlots(data) === 0 && !isSaving && (
        <Banner
          tone="primary"
          icon="lock-outline"
          message={`Your ${FREE_OPEN_ITEM_LIMIT} free returns are in use. Mark one done, or upgrade to add more.`}
          action={{ label: 'Upgrade', onPress: openPaywall }}
        />
      )}
      <LinkSection form={form} isSaving={isSaving} />
      {form.showsDetails ? (
        <DetailsSection form={form} />
      ) : (
        <LinkInstructions hasLinkText={form.hasUnreadLink} />
      )}
      {blockedAction && (
        <Dialog
          icon="file-remove-outline"
          tone="danger"
          title="Discard this return?"
          message="It hasn’t been saved, so you won’t get reminders for it."
          actions={[
            {
              label: 'Discard',
              variant: 'danger',
              onPress: () => navigation.dispatch(blockedAction),
            },
          ]}
          closeLabel="Keep editing"
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
