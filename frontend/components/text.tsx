import { Children, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColourName } from '../theme/colours';
import { FONTS } from '../theme/fonts';
import { themedStyles } from '../theme/theme';
import { TYPE, type TextVariant } from '../theme/typography';
import { useAnnouncement } from './use-announcement';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  bold?: boolean;
  centred?: boolean;
  /** Has a screen reader say the text when it appears or changes. */
  'aria-live'?: 'polite' | 'assertive';
}

/** These are large already; scaled in full, one word no longer fits a line. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  headline: 1.4,
  heading: 1.4,
  title: 1.7,
};

export function Text({
  variant = 'body',
  colour = 'text',
  bold,
  centred,
  style,
  ...props
}: TextProps): ReactElement {
  const inks = useInks();
  const Base = props['aria-live'] ? SpokenText : NativeText;
  return (
    <Base
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      {...props}
      style={[styles[variant], inks[colour], bold && styles.bold, centred && styles.centred, style]}
    />
  );
}

/** React Native's own `Text` ignores `aria-live`. */
function SpokenText(props: NativeTextProps): ReactElement {
  const words = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  useAnnouncement(words.join(''));
  return <NativeText {...props} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  bold: { fontFamily: FONTS.bold },
  centred: { textAlign: 'center' },
});

const useInks = themedStyles(({ colours }) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
