import type { Conversation } from '@bottle/protocol/conversations';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/button';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { useBottleFate } from '../../components/use-bottle-fate';
import { selectCurrentId, selectDraft } from '../../store/conversation/slice';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface ClosedNoticeProps {
  conversation: Conversation;
  onKeepOut: () => void;
  onClose: () => void;
}

/** Takes the input's place. Until the member closes it, the Ocean's banner leads back here. */
export function ClosedNotice({
  conversation,
  onKeepOut,
  onClose,
}: ClosedNoticeProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const justClosed = useAppSelector(selectCurrentId) === conversation.id;
  const talking = useAppSelector(
    (state) => ![null, conversation.id].includes(selectMe(state)?.activeConversationId ?? null),
  );
  const draft = useAppSelector((state) => selectDraft(state, conversation.id).trim());
  const fate = useBottleFate(conversation);
  const place = conversation.bottle?.keptOut
    ? 'keptOut'
    : fate === 'drifts' && talking
      ? 'waiting'
      : fate;
  const cause = conversation.closedForSilence ? 'silence' : 'byYou';
  const title = t(`closed.${conversation.partnerLeft ? 'partnerLeft' : cause}`);
  useAnnouncement(justClosed ? title : null);

  return (
    <>
      {draft !== '' && <UnsentText text={draft} />}
      <View role={justClosed ? 'alert' : undefined} style={styles.notice}>
        <Text variant="small" bold centred maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {title}
        </Text>
        {(justClosed || place) && (
          <Text variant="small" centred maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {place ? t(`bottle.${place}`) : t('closed.free')}
          </Text>
        )}
        {fate === 'drifts' && <LinkButton label={t('keepOut.label')} onPress={onKeepOut} />}
      </View>
      {justClosed && <Button label={t('common:close')} onPress={onClose} />}
    </>
  );
}

/** What was in the input when the conversation closed. */
function UnsentText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const [copied, setCopied] = useState(false);
  const copy = () => void setStringAsync(text).then(setCopied);

  return (
    <View style={styles.unsent}>
      <ScrollView tabIndex={0}>
        <Text variant="caption" bold colour="hint" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {t('closed.unsent')}
        </Text>
        <Text selectable variant="small">
          {text}
        </Text>
      </ScrollView>
      <LinkButton label={t(copied ? 'closed.copied' : 'closed.copy')} onPress={copy} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  unsent: { flexDirection: 'row', gap: SPACE.m, maxHeight: 84, paddingHorizontal: SPACE.m },
  notice: { padding: SPACE.m, borderRadius: RADIUS, backgroundColor: colours.field },
}));
