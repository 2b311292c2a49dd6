import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColourName } from '../theme/colours';
import { FONTS } from '../theme/fonts';
import { themedStyles } from '../theme/theme';
import { TYPE, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  bold?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  bold,
  centred,
  style,
  ...props
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      // Headlines are large already; scaled in full, one word no longer fits a line.
      maxFontSizeMultiplier={TYPE[variant].fontFamily === FONTS.black ? 1.4 : undefined}
      {...props}
      style={[styles[variant], inks[colour], bold && styles.bold, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  bold: { fontFamily: FONTS.bold },
  centred: { textAlign: 'center' },
});

const useInks = themedStyles(({ colours }) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
