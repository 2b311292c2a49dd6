import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_EDGE, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import type { TextVariant } from '../theme/typography';
import { Text } from './text';

interface PaperProps extends ViewProps {
  /** A bottle's text. Children follow it, and should be written in `ink`. */
  text?: string;
  variant?: TextVariant;
  numberOfLines?: number;
}

export function Paper({
  text,
  variant,
  numberOfLines,
  children,
  style,
  ...props
}: PaperProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.paper, style]}>
      {text !== undefined && (
        <Text variant={variant} colour="ink" numberOfLines={numberOfLines}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  paper: {
    ...CARD_EDGE,
    borderColor: colours.paperEdge,
    backgroundColor: colours.paper,
    padding: SPACE.l,
  },
}));
