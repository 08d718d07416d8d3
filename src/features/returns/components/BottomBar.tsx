import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useTheme';

const CONTROL_HEIGHT = 56;
const FADE_HEIGHT = 24;

/** The height that the bar covers above the bottom inset. */
export const BOTTOM_BAR_HEIGHT = FADE_HEIGHT + CONTROL_HEIGHT + spacing.sm;

interface BottomBarProps {
  status: ReturnItem['status'];
  openCount: number;
  doneCount: number;
  onStatusChange(status: ReturnItem['status']): void;
  onAdd(): void;
}

export function BottomBar({
  status,
  openCount,
  doneCount,
  onStatusChange,
  onAdd,
}: BottomBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + spacing.sm }]}>
      <View style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="bottomBarFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.4" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#bottomBarFade)" />
        </Svg>
      </View>
      <SegmentedControl
        segments={[
          { value: 'open', label: `Open ${openCount}` },
          { value: 'done', label: `Done ${doneCount}` },
        ]}
        value={status}
        onChange={onStatusChange}
        style={styles.toggle}
      />
      <Touchable role="button" label="Add a return" onPress={onAdd} style={styles.addButton}>
        <Icon name="plus" size={30} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: FADE_HEIGHT,
  },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  toggle: { minWidth: 204, flexShrink: 1, boxShadow: `0 6px 18px ${colors.shadow}` },
  addButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
