import type { Me } from '@bottle/protocol/me';
import type { HeldBottle } from '@bottle/protocol/ocean';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/card';
import { selectCurrentConversation } from '../../store/conversation-selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { introDismissed, noticeChanged } from '../../store/ocean';
import { useHasPassed } from '../../store/ocean-time';
import { Countdown } from '../found-bottle/countdown';
import { ConversationBanner } from './conversation-banner';
import { IntroCard } from './intro-card';
import { Lead } from './lead';
import { NoticeCard } from './notice-card';
import { OwnBottlesCard } from './own-bottles-card';
import { useSteadySelector } from './use-steady-selector';

/** In a shorter window, two whole cards would slide under the buttons. */
const ROOM_FOR_TWO_CARDS = 640;

/** What floats above the two buttons. The sea stays in view, so only what matters now is shown. */
export function OceanCards({ me, onWrite }: { me: Me; onWrite: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const notice = useAppSelector(({ ocean }) => ocean.notice);
  const firstVisit = useAppSelector(({ ocean }) => ocean.firstVisit);
  const own = useSteadySelector(({ ocean }) => ocean.own) ?? [];
  const conversation = useAppSelector(selectCurrentConversation);
  const { height } = useWindowDimensions();
  const { heldBottle } = me;

  return (
    <>
      {notice && (
        <NoticeCard
          notice={notice}
          canThrow={me.quota.bottlesLeft > 0}
          onClose={() => dispatch(noticeChanged(null))}
        />
      )}
      {firstVisit && !notice && !conversation && !heldBottle && (
        <IntroCard onDismiss={() => dispatch(introDismissed())} />
      )}
      {heldBottle && (
        <HoldCard bottle={heldBottle} onPress={() => navigation.navigate('FoundBottle')} />
      )}
      {conversation && (
        <ConversationBanner
          conversation={conversation}
          onOpen={() =>
            navigation.navigate('Conversation', { conversationId: conversation.conversationId })
          }
          onWrite={onWrite}
        />
      )}
      <OwnBottlesCard
        bottles={conversation ? own.filter(({ state }) => state === 'drifting') : own}
        brief={height < ROOM_FOR_TWO_CARDS && Boolean(conversation ?? heldBottle ?? notice)}
        onPress={() => navigation.navigate('MyBottles')}
      />
    </>
  );
}

function HoldCard(props: { bottle: HeldBottle; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('ocean');
  if (useHasPassed(props.bottle.heldUntil)) return null;

  return (
    <Card onPress={props.onPress}>
      <Lead title={t('holding')}>
        <Countdown until={props.bottle.heldUntil} colour="hint" />
      </Lead>
    </Card>
  );
}
