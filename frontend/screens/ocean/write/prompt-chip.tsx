import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { prompts } from '../../../i18n/en/prompts';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/measures';
import { themedStyles } from '../../../theme/theme';

const PROMPTS = Object.keys(prompts) as (keyof typeof prompts)[];

/** An idea to write about. It is never part of the bottle, and a tap brings the next one. */
export function PromptChip({ hidden }: { hidden: boolean }): ReactElement | null {
  const { t } = useTranslation(['prompts', 'ocean']);
  const styles = useStyles();
  const [turn, setTurn] = useState(() => Math.floor(Math.random() * PROMPTS.length));
  const name = PROMPTS[turn % PROMPTS.length];
  if (hidden || !name) return null;

  return (
    <Touchable
      aria-label={`${t(name)} ${t('ocean:write.anotherPrompt')}`}
      onPress={() => setTurn(turn + 1)}
      style={styles.chip}
    >
      <Text aria-live="polite" variant="small" colour="accent" style={styles.prompt}>
        {t(name)}
      </Text>
      <Icon name="refresh-cw" size={16} colour="accent" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    // Room for two lines, so that the paper stays put from one prompt to the next.
    minHeight: TOUCH_TARGET + SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    backgroundColor: colours.tint,
  },
  prompt: { flex: 1 },
}));
