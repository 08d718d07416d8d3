import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card that separates its rows with dividers. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && <SectionLabel text={title} />}
      <View style={styles.card}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The negative margin moves the first row's divider out of the card.
  row: { marginTop: -1, borderTopWidth: 1, borderColor: colors.border },
}));
