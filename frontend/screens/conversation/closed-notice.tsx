import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { selectWaiting } from '../../store/conversation/waiting';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface ClosedNoticeProps {
  conversation: Conversation;
  onClose: () => void;
}

/** Takes the input's place. Until the member closes it, the Ocean's banner leads back here. */
export function ClosedNotice({ conversation, onClose }: ClosedNoticeProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const justClosed = useAppSelector(selectWaiting)?.conversationId === conversation.id;
  const talking = useAppSelector(
    (state) => ![null, conversation.id].includes(selectMe(state)?.activeConversationId ?? null),
  );
  const place = bottlePlace(conversation, talking);
  const cause = conversation.closedForSilence ? 'silence' : 'byYou';
  const title = t(`closed.${conversation.partnerLeft ? 'partnerLeft' : cause}`);
  useAnnouncement(justClosed ? title : null);

  return (
    <>
      <View role={justClosed ? 'alert' : undefined} style={styles.notice}>
        <Text variant="small" bold centred maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {title}
        </Text>
        {(justClosed || place) && (
          <Text variant="small" centred maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {place ? t(`bottle.${place}`) : t('closed.free')}
          </Text>
        )}
      </View>
      {justClosed && <Button label={t('common:close')} onPress={onClose} />}
    </>
  );
}

/** Where the member's own bottle is now. Null for its finder. */
function bottlePlace({ bottle, taken }: Conversation, talking: boolean) {
  if (!bottle) return null;
  if (taken) return 'spent';
  if (bottle.keptOut) return 'keptOut';
  return bottle.state === 'drifting' && talking ? 'waiting' : bottle.state;
}

const useStyles = themedStyles(({ colours }) => ({
  notice: { padding: SPACE.m, borderRadius: RADIUS, backgroundColor: colours.field },
}));
