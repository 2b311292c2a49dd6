import type { Conversation } from '@bottle/protocol/conversations';
import { DRIFT_DAYS } from '@bottle/protocol/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Paper, writtenIn } from '../../components/paper';
import { Text } from '../../components/text';
import { useBottleFate } from '../../components/use-bottle-fate';
import { SPACE } from '../../theme/measures';

interface ConversationStartProps {
  conversation: Conversation;
  /** Nobody has written yet. */
  silent: boolean;
}

export function ConversationStart({ conversation, silent }: ConversationStartProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { bottleText, bottleLanguage, bottleIsMine, state, reveal } = conversation;
  const fate = useBottleFate(conversation);
  const anonymous = state === 'active' && reveal !== 'revealed';
  const mayDrift = anonymous && (!bottleIsMine || fate === 'drifts');

  return (
    <View style={styles.start}>
      <Paper style={styles.paper}>
        <Text variant="caption" bold colour="inkHint">
          {t(bottleIsMine ? 'start.mine' : 'start.theirs')}
        </Text>
        <Text
          selectable
          {...writtenIn(bottleText && bottleLanguage)}
          colour={bottleText ? 'ink' : 'inkHint'}
        >
          {bottleText || t('start.gone')}
        </Text>
      </Paper>
      {mayDrift && (
        <Text variant="caption" colour="hint" centred>
          {t(bottleIsMine ? 'start.mineDrifts' : 'start.theirsDrifts', {
            days: DRIFT_DAYS,
          })}
        </Text>
      )}
      {silent && anonymous && (
        <Text variant="small" centred style={styles.prompt}>
          {t(bottleIsMine ? 'start.wait' : 'start.reply')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: SPACE.s },
  start: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  paper: { gap: SPACE.xs },
});
