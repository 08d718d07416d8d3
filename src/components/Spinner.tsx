import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

/** Decorative: adjacent text or `aria-busy` on the control reports the progress. */
export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactElement {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}
