import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Paper } from '../../components/paper';
import { Text } from '../../components/text';
import { SPACE } from '../../theme/measures';

interface ConversationStartProps {
  conversation: Conversation;
  /** Nobody has written yet. */
  silent: boolean;
}

export function ConversationStart({ conversation, silent }: ConversationStartProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { bottleText, bottleIsMine, state, reveal } = conversation;

  return (
    <View style={styles.start}>
      <Paper style={styles.paper}>
        <Text variant="caption" bold colour="inkHint">
          {t(bottleIsMine ? 'start.mine' : 'start.theirs')}
        </Text>
        <Text selectable colour={bottleText ? 'ink' : 'inkHint'}>
          {bottleText || t('start.gone')}
        </Text>
      </Paper>
      {silent && state === 'active' && reveal !== 'revealed' && (
        <Text variant="small" colour="hint" centred>
          {t(bottleIsMine ? 'start.wait' : 'start.reply')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  start: { gap: SPACE.l, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  paper: { gap: SPACE.xs },
});
