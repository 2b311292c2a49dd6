import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_EDGE, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import type { TextVariant } from '../theme/typography';
import { Text } from './text';

interface PaperProps extends ViewProps {
  /** A bottle's text. Children follow it, and should be written in `ink`. */
  text?: string;
  /** The text's language, as an ISO 639-1 code. */
  language?: string | null;
  variant?: TextVariant;
  numberOfLines?: number;
}

/** Has a screen reader pronounce a text in its own language: `lang` on the web, the other on iOS. */
export function writtenIn(language?: string | null): {
  lang?: string;
  accessibilityLanguage?: string;
} {
  return language ? { lang: language, accessibilityLanguage: language } : {};
}

export function Paper({
  text,
  language,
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
        <Text {...writtenIn(language)} variant={variant} colour="ink" numberOfLines={numberOfLines}>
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
