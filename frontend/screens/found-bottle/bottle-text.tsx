import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Paper } from '../../components/paper';
import { Text } from '../../components/text';
import { RADIUS, SPACE } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { TYPE } from '../../theme/typography';

/** The text is set large already, so with large text it grows only as far as doubled body text. */
const LARGEST_SIZE = 2 * TYPE.body.fontSize;

/** A few words are set large, like a note; a full page is set to be read at length. */
function typeFor(text: string, windowWidth: number): { fontSize: number; lineHeight: number } {
  const size = text.length <= 70 ? 26 : text.length <= 220 ? 21 : 18;
  const fontSize = windowWidth < 360 ? Math.max(16, size - 3) : size;
  return { fontSize, lineHeight: Math.round(fontSize * 1.48) };
}

/** A found bottle's text, on paper that scrolls when the window is too short for it. */
export function BottleText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('ocean');
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  const type = typeFor(text, width);

  return (
    <Paper style={styles.paper}>
      <ScrollView
        role="article"
        aria-label={t('found.text')}
        tabIndex={0}
        contentContainerStyle={styles.page}
      >
        <Text colour="ink" maxFontSizeMultiplier={LARGEST_SIZE / type.fontSize} style={type}>
          {text}
        </Text>
      </ScrollView>
      <LinearGradient colors={[`${colours.paper}00`, colours.paper]} style={styles.more} />
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: { flexShrink: 1, padding: 0 },
  page: { paddingHorizontal: SPACE.xl, paddingVertical: 28 },
  // As tall as the page's margin, so it fades text only where more is to come.
  more: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 28,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
});
