import type { HeldBottle } from '@bottle/protocol/ocean';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caution } from '../../components/caution';
import { Paper, writtenIn } from '../../components/paper';
import { Text } from '../../components/text';
import { useReturnUnreadableMutation } from '../../store/ocean/mutations';
import { RADIUS, SPACE } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { TYPE } from '../../theme/typography';
import { ActionLink } from '../ocean/action-link';

/** The text is set large already, so with large text it grows only as far as doubled body text. */
const LARGEST_SIZE = 2 * TYPE.body.fontSize;

/** A few words are set large, like a note; a full page is set to be read at length. */
function typeFor(text: string, windowWidth: number): { fontSize: number; lineHeight: number } {
  const size = text.length <= 70 ? 26 : text.length <= 220 ? 21 : 18;
  const fontSize = windowWidth < 360 ? Math.max(16, size - 3) : size;
  return { fontSize, lineHeight: Math.round(fontSize * 1.48) };
}

/** A found bottle's text, on paper that scrolls when the window is too short for it. */
export function BottleText({ bottle }: { bottle: HeldBottle }): ReactElement {
  const { text, language, caution } = bottle;
  const { t, i18n } = useTranslation('ocean');
  const [returnUnreadable] = useReturnUnreadableMutation();
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  const type = typeFor(text, width);
  const foreign = language && language !== i18n.language ? language : undefined;

  return (
    <Paper style={styles.paper}>
      <ScrollView
        role="article"
        aria-label={t('found.text')}
        tabIndex={0}
        contentContainerStyle={styles.page}
      >
        {foreign && (
          <View style={styles.language}>
            <Text variant="small" colour="inkHint">
              {t('language.label', { language: t(`languages.${foreign}`) })}
            </Text>
            <ActionLink
              label={t('language.unreadable')}
              colour="brand"
              action={() => returnUnreadable(bottle)}
            />
          </View>
        )}
        <Text
          {...writtenIn(foreign)}
          colour="ink"
          maxFontSizeMultiplier={LARGEST_SIZE / type.fontSize}
          style={type}
        >
          {text}
        </Text>
        {caution && <Caution colour="inkHint" style={styles.caution} />}
      </ScrollView>
      <LinearGradient colors={[`${colours.paper}00`, colours.paper]} style={styles.more} />
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: { flexShrink: 1, padding: 0 },
  page: { paddingHorizontal: SPACE.xl, paddingVertical: 28 },
  caution: { marginTop: SPACE.m },
  language: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
    marginTop: -SPACE.l,
  },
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
