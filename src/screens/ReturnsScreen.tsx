import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationBanner } from '@/features/reminders/components/NotificationBanner';
import { BOTTOM_BAR_HEIGHT, BottomBar } from '@/features/returns/components/BottomBar';
import { CorruptDataBanner } from '@/features/returns/components/CorruptDataBanner';
import { DeleteReturnDialog } from '@/features/returns/components/DeleteReturnDialog';
import { ListEmptyState } from '@/features/returns/components/ListEmptyState';
import { ListTitleBar } from '@/features/returns/components/ListTitleBar';
import { ReturnList } from '@/features/returns/components/ReturnList';
import type { ReturnHandlers } from '@/features/returns/components/SwipeableReturn';
import { TotalPanel } from '@/features/returns/components/TotalPanel';
import { countOpenItems } from '@/features/returns/freeLimit';
import { buildDoneSections, buildOpenSections } from '@/features/returns/sections';
import { useToggleStatus } from '@/features/returns/useToggleStatus';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useStoredData } from '@/features/storage/useStoredData';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/services/ClockProvider';
import { spacing } from '@/theme/metrics';

export function ReturnsScreen({ navigation, route }: ScreenProps<'Returns'>): ReactElement {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { items, settings } = useStoredData();
  const [itemToDelete, setItemToDelete] = useState<ReturnItem | null>(null);
  const hasItems = items.length > 0;
  const status = hasItems ? route.params.status : 'open';
  const openCount = countOpenItems(items);
  const expectsNotifications =
    openCount > 0 && (settings.remindersEnabled || settings.dailySummaryEnabled);

  const sections = useMemo(
    () => (status === 'open' ? buildOpenSections(items, today) : buildDoneSections(items)),
    [items, status, today],
  );
  const openPaywall = useCallback(
    () => navigation.navigate('Paywall', { reason: 'limit' }),
    [navigation],
  );
  const toggleStatus = useToggleStatus(openPaywall);
  const handlers = useMemo<ReturnHandlers>(
    () => ({
      onOpen: (item) => navigation.navigate('Detail', { itemId: item.id }),
      onToggleStatus: toggleStatus,
      onDelete: setItemToDelete,
    }),
    [navigation, toggleStatus],
  );

  function addReturn(): void {
    navigation.setParams({ status: 'open' });
    navigation.navigate('AddReturn');
  }

  return (
    <View style={{ flex: 1, paddingTop: insets.top }}>
      <ListTitleBar onOpenSettings={() => navigation.navigate('Settings')} />
      <ReturnList
        // Each list starts at its top.
        key={status}
        sections={sections}
        handlers={handlers}
        header={
          <>
            {status === 'open' && <TotalPanel items={items} />}
            <CorruptDataBanner />
            {expectsNotifications && (
              <NotificationBanner blockedMessage="Notifications are off, so no reminders." />
            )}
          </>
        }
        emptyState={<ListEmptyState status={status} hasItems={hasItems} onAdd={addReturn} />}
        bottomPadding={insets.bottom + (hasItems ? BOTTOM_BAR_HEIGHT : spacing.lg)}
      />
      {hasItems && (
        <BottomBar
          status={status}
          openCount={openCount}
          doneCount={items.length - openCount}
          onStatusChange={(newStatus) => navigation.setParams({ status: newStatus })}
          onAdd={addReturn}
        />
      )}
      {itemToDelete && (
        <DeleteReturnDialog
          item={itemToDelete}
          onDeleted={() => setItemToDelete(null)}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </View>
  );
}
