import type { Me } from '@bottle/protocol/me';
import type { OwnBottle } from '@bottle/protocol/ocean';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/card';
import { ReportWindow } from '../../components/report-window';
import { useHasPassed } from '../../components/time-left';
import type { Waiting } from '../../store/conversation/waiting';
import { useAppDispatch } from '../../store/hooks';
import { endingShown, introDismissed } from '../../store/ocean/slice';
import { Countdown } from '../found-bottle/countdown';
import { CardLink } from './card-link';
import { ConversationBanner } from './conversation-banner';
import { IntroCard } from './intro-card';
import type { OceanNotice } from './notice';
import { OceanNoticeCard } from './ocean-notice-card';
import { OwnBottlesCard } from './own-bottles-card';
import { WatchCard } from './watch-card';

/** In a shorter window, two whole cards would slide under the buttons. */
const ROOM_FOR_TWO_CARDS = 700;

export interface OceanCardsProps {
  me: Me;
  notice: OceanNotice | null;
  conversation: Waiting | null;
  own: OwnBottle[] | null;
  hasNew: boolean | undefined;
  introduced: boolean;
  onWrite: () => void;
}

/** What floats above the two buttons. The sea stays in view, so only what matters now is shown. */
export function OceanCards(props: OceanCardsProps): ReactElement {
  const { me, notice, introduced, hasNew, conversation, onWrite } = props;
  const own = props.own ?? [];
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const room = useWindowDimensions().height < ROOM_FOR_TWO_CARDS ? 1 : 2;
  const [reportedId, setReportedId] = useState<string | null>(null);
  const { heldBottle } = me;

  const urgent = [notice, heldBottle, conversation].filter(Boolean).length;
  const intro = !introduced && urgent === 0 && own.length === 0 && !me.watching;
  const maySearch = !heldBottle && !me.activeConversationId && notice?.kind !== 'failure';
  const offerWatch = hasNew === false && notice?.kind !== 'limit' && !(intro && room === 1);
  const watch = maySearch && (me.watching || offerWatch);
  const shown = urgent + Number(intro) + Number(watch);
  // A closed conversation's banner says where its own bottle is.
  const toldId = conversation?.closed && conversation.bottle?.id;
  const onlyAdrift = toldId || (conversation && room === 1);
  const bottles = onlyAdrift
    ? own.filter(({ id, state }) => id !== toldId && state === 'drifting')
    : own;

  return (
    <>
      {conversation && (
        <ConversationBanner
          conversation={conversation}
          onOpen={() =>
            navigation.navigate('Conversation', { conversationId: conversation.conversationId })
          }
          onWrite={onWrite}
        />
      )}
      {notice && <OceanNoticeCard notice={notice} quota={me.quota} onReport={setReportedId} />}
      {intro && <IntroCard onDismiss={() => dispatch(introDismissed())} />}
      {heldBottle && (
        <HoldCard until={heldBottle.heldUntil} onPress={() => navigation.navigate('FoundBottle')} />
      )}
      {watch && <WatchCard me={me} hasNew={hasNew ?? false} brief={shown > room} />}
      {shown <= room && (
        <OwnBottlesCard
          bottles={bottles}
          brief={shown === room}
          onPress={() => navigation.navigate('MyBottles')}
        />
      )}
      {reportedId && (
        <ReportWindow
          target={{ bottleId: reportedId }}
          onClose={() => setReportedId(null)}
          onReported={() => {
            setReportedId(null);
            if (me.endedHold) dispatch(endingShown(me.endedHold.foundAt));
          }}
        />
      )}
    </>
  );
}

function HoldCard({ until, onPress }: { until: string; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('ocean');
  if (useHasPassed(until)) return null;

  return (
    <Card onPress={onPress}>
      <CardLink title={t('holding')}>
        <Countdown until={until} colour="hint" />
      </CardLink>
    </Card>
  );
}
