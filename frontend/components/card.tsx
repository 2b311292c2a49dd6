import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_EDGE, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Drops the vertical padding, for a card made of rows. */
  rows?: boolean;
}

export function Card({ onPress, rows, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, rows && styles.rows, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    ...CARD_EDGE,
    borderColor: colours.cardEdge,
    backgroundColor: colours.card,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  rows: { paddingVertical: 0 },
}));
