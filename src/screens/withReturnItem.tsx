import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { useReturnItem } from '@/features/storage/useStoredData';
import type { ScreenProps } from '@/navigation/routes';

type ItemRoute = 'Detail' | 'ReceiptReview' | 'ReceiptPhoto';

export interface ItemScreenProps<Route extends ItemRoute> {
  item: ReturnItem;
  navigation: ScreenProps<Route>['navigation'];
}

/** Passes the route's item to `Content`, or says that the item no longer exists. */
export function withReturnItem<Route extends ItemRoute>(
  Content: ComponentType<ItemScreenProps<Route>>,
): ComponentType<ScreenProps<Route>> {
  return function ItemScreen(props): ReactElement {
    const { navigation, route } = props as ScreenProps<ItemRoute>;
    const storedItem = useReturnItem(route.params.itemId);
    // An item deleted on this screen stays on it while the screen slides away.
    const [item, setItem] = useState(storedItem);
    if (storedItem && storedItem !== item) setItem(storedItem);
    useEffect(
      () => navigation.addListener('focus', () => setItem(storedItem)),
      [navigation, storedItem],
    );

    if (item) return <Content item={item} navigation={props.navigation} />;
    return (
      <Screen header={<ScreenHeader exit="back" onExit={navigation.goBack} />}>
        <EmptyState
          artwork={<IconBadge icon="file-search-outline" tone="neutral" size={88} />}
          title="This return is gone"
          message="It was deleted from your list."
          action={{ label: 'Back to my returns', onPress: () => navigation.popToTop() }}
        />
      </Screen>
    );
  };
}
