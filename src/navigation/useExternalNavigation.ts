import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { getNotificationItemId } from '@/features/reminders/notificationIds';
import { useServices } from '@/services/ServicesContext';

import { parseDeepLink } from './parseDeepLink';
import type { RouteParams } from './routes';

/** Opens the screen for a tapped notification or a deep link. Both services hold early events. */
export function useExternalNavigation(
  navigation: NavigationContainerRef<RouteParams>,
  isReady: boolean,
): void {
  const { scheduler, links } = useServices();

  useEffect(() => {
    if (!isReady) return undefined;
    const removePressListener = scheduler.addPressListener((notificationId) => {
      const itemId = getNotificationItemId(notificationId);
      if (itemId === null) navigation.dispatch(StackActions.popTo('Returns', { status: 'open' }));
      else navigation.navigate('Detail', { itemId });
    });
    const removeUrlListener = links.addUrlListener((url) => {
      const params = parseDeepLink(url);
      // A new screen is pushed, so that an Add form below it keeps its draft.
      if (params) navigation.dispatch(StackActions.push('AddReturn', params));
    });
    return () => {
      removePressListener();
      removeUrlListener();
    };
  }, [navigation, isReady, scheduler, links]);
}
