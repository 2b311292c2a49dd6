import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Paper } from '../../components/paper';
import { Text } from '../../components/text';
import { BottleArt } from '../../sea/bottle-art';
import { useLargeText } from '../../theme/large-text';
import { SPACE, WELCOME } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

const STEPS = ['throw', 'talk', 'reveal'] as const;

export function SampleBottle(): ReactElement {
  const { t } = useTranslation('welcome');
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View style={[styles.narrow, styles.row]}>
      <Paper style={styles.paper}>
        <Text variant="caption" bold colour="inkHint">
          {t('bottle.label')}
        </Text>
        <Text variant="small" colour="ink">
          {t('bottle.text')}
        </Text>
      </Paper>
      {!large && (
        <View aria-hidden style={styles.bottle}>
          <BottleArt height={WELCOME.bottleHeight} />
        </View>
      )}
    </View>
  );
}

export function Steps(): ReactElement {
  const { t } = useTranslation('welcome');
  const styles = useStyles();
  return (
    <View role="list" style={[styles.narrow, styles.steps]}>
      {STEPS.map((step, index) => (
        <View key={step} role="listitem" style={styles.row}>
          <View aria-hidden style={styles.number}>
            <Text variant="caption" bold colour="brand" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text variant="small" bold colour="white" style={styles.words}>
            {t(`steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  narrow: { width: '100%', maxWidth: WELCOME.width, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  paper: { flex: 1, gap: SPACE.xs, padding: SPACE.m, transform: [{ rotate: '-2deg' }] },
  bottle: { marginHorizontal: SPACE.xs, transform: [{ rotate: '14deg' }] },
  steps: { gap: SPACE.s },
  number: {
    width: WELCOME.numberSize,
    height: WELCOME.numberSize,
    borderRadius: WELCOME.numberSize / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.white,
  },
  words: { flex: 1 },
}));
