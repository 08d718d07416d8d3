import { createEmitter } from '@/lib/emitter';

export interface PressDispatcher {
  dispatchPress(notificationId: string): void;
  /** Returns the function that unsubscribes. */
  addListener(listener: (notificationId: string) => void): () => void;
}

/**
 * Delivers each notification id once, and buffers ids while no listener is subscribed. A repeated
 * id is the same press from another source, because a press dismisses its notification.
 */
export function createPressDispatcher(): PressDispatcher {
  const presses = createEmitter<string>();
  const dispatchedIds = new Set<string>();
  const bufferedIds: string[] = [];
  let listenerCount = 0;

  return {
    dispatchPress(notificationId) {
      if (dispatchedIds.has(notificationId)) return;
      dispatchedIds.add(notificationId);
      if (listenerCount > 0) presses.emit(notificationId);
      else bufferedIds.push(notificationId);
    },
    addListener(listener) {
      const removeListener = presses.addListener(listener);
      listenerCount += 1;
      for (const notificationId of bufferedIds.splice(0)) listener(notificationId);
      return () => {
        listenerCount -= 1;
        removeListener();
      };
    },
  };
}
