import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { FadeOut } from 'react-native-reanimated';

import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { durationMs, radius, spacing } from '@/theme/metrics';

import { ReturnCard } from './ReturnCard';
import { SWIPE_THRESHOLD, SwipeAction } from './SwipeAction';

const CARD_EXIT = FadeOut.duration(durationMs.fast);

/** Each handler must keep its identity between renders. */
export interface ReturnHandlers {
  onOpen(item: ReturnItem): void;
  onToggleStatus(item: ReturnItem): Promise<void>;
  onDelete(item: ReturnItem): void;
}

interface SwipeableReturnProps {
  item: ReturnItem;
  handlers: ReturnHandlers;
}

/** Ignores `notificationIds`, which a synchronization can change on many items at once. */
function arePropsEqual(previous: SwipeableReturnProps, next: SwipeableReturnProps): boolean {
  const fieldNames = Object.keys(next.item) as (keyof ReturnItem)[];
  return (
    previous.handlers === next.handlers &&
    fieldNames.every(
      (name) => name === 'notificationIds' || previous.item[name] === next.item[name],
    )
  );
}

export const SwipeableReturn = memo(function SwipeableReturn({
  item,
  handlers,
}: SwipeableReturnProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const isDone = item.status === 'done';

  async function handleSwipe(direction: SwipeDirection): Promise<void> {
    if (direction === SwipeDirection.RIGHT) await handlers.onToggleStatus(item);
    else handlers.onDelete(item);
    swipeable.current?.close();
  }

  return (
    <Animated.View exiting={CARD_EXIT}>
      <ReanimatedSwipeable
        ref={swipeable}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        onSwipeableWillOpen={handleSwipe}
        renderLeftActions={(_progress, translation) => (
          <SwipeAction
            label={isDone ? 'Reopen' : 'Done'}
            icon={isDone ? 'restore' : 'check'}
            direction={1}
            translation={translation}
          />
        )}
        renderRightActions={(_progress, translation) => (
          <SwipeAction
            label="Delete"
            icon="trash-can-outline"
            direction={-1}
            translation={translation}
          />
        )}
        containerStyle={styles.container}
      >
        <ReturnCard
          item={item}
          onOpen={() => handlers.onOpen(item)}
          onToggleStatus={() => handlers.onToggleStatus(item)}
          onDelete={() => handlers.onDelete(item)}
        />
      </ReanimatedSwipeable>
    </Animated.View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, borderRadius: radius.card },
});
