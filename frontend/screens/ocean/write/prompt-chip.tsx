import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/icon';
import { IconButton } from '../../../components/icon-button';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { prompts } from '../../../i18n/en/prompts';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/measures';
import { themedStyles } from '../../../theme/theme';

const PROMPTS = Object.keys(prompts) as (keyof typeof prompts)[];

interface PromptChipProps {
  hidden: boolean;
  text: string;
  onChangeText: (text: string) => void;
}

/** An idea to write about. A tap puts it at the top of the paper, since the finder sees nothing else. */
export function PromptChip({ hidden, text, onChangeText }: PromptChipProps): ReactElement | null {
  const { t } = useTranslation(['prompts', 'ocean']);
  const styles = useStyles();
  const [turn, setTurn] = useState(() => Math.floor(Math.random() * PROMPTS.length));
  const name = PROMPTS[turn % PROMPTS.length];
  if (hidden || !name) return null;

  function putOnPaper(prompt: string): void {
    // It takes the place of a prompt that was put there before.
    const earlier = PROMPTS.map((other) => t(other)).find((other) => text.startsWith(other));
    onChangeText(`${prompt}\n${text.slice(earlier?.length).trimStart()}`);
  }

  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={`${t(name)} ${t('ocean:write.usePrompt')}`}
        onPress={() => putOnPaper(t(name))}
        style={styles.use}
      >
        <Icon name="plus" size={16} colour="accent" />
        <Text aria-live="polite" variant="small" colour="accent" style={styles.prompt}>
          {t(name)}
        </Text>
      </Touchable>
      <IconButton
        icon="refresh-cw"
        label={t('ocean:write.anotherPrompt')}
        colour="accent"
        onPress={() => setTurn(turn + 1)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: colours.tint,
  },
  use: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    // Room for two lines, so that the paper stays put from one prompt to the next.
    minHeight: TOUCH_TARGET + SPACE.s,
    paddingLeft: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  prompt: { flex: 1 },
}));
