import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { lightColors } from '@/theme/colors';

/** The app icon (`assets/brand/mark.svg`), which is the same in both themes. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={lightColors.summary} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M12.4 19.3A12.5 12.5 0 1 1 12.4 28.7M11.4 12.2v7.6h7.6"
          stroke={lightColors.summaryBar}
          strokeWidth={3.6}
        />
        <Path d="M24 24.5l4.6-5" stroke={lightColors.urgent} strokeWidth={3.4} />
      </G>
      <Circle cx={24} cy={24.5} r={2.7} fill={lightColors.urgent} />
    </Svg>
  );
}
