import type { Me } from '@bottle/protocol/me';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/card';
import { ReportWindow } from '../../components/report-window';
import { selectWaiting } from '../../store/conversation-waiting';
import { useAppDispatch, useAppSelector, useServerClock } from '../../store/hooks';
import { endingShown, introDismissed } from '../../store/ocean';
import { selectOcean, selectOwnBottles } from '../../store/ocean-queries';
import { useHasPassed } from '../../store/ocean-time';
import { Countdown } from '../found-bottle/countdown';
import { CardLink } from './card-link';
import { ConversationBanner } from './conversation-banner';
import { IntroCard } from './intro-card';
import { selectNotice } from './notice';
import { OceanNoticeCard } from './ocean-notice-card';
import { OwnBottlesCard } from './own-bottles-card';
import { useSteadySelector } from './use-steady-selector';
import { WatchCard } from './watch-card';

/** In a shorter window, two whole cards would slide under the buttons. */
const ROOM_FOR_TWO_CARDS = 700;

/** What floats above the two buttons. The sea stays in view, so only what matters now is shown. */
export function OceanCards({ me, onWrite }: { me: Me; onWrite: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const clock = useServerClock();
  const notice = useSteadySelector((state) => selectNotice(state, clock.now()));
  const introduced = useSteadySelector(({ ocean }) => ocean.introduced);
  const hasNew = useSteadySelector((state) => selectOcean(state)?.hasNew);
  const own = useSteadySelector(selectOwnBottles) ?? [];
  const conversation = useAppSelector(selectWaiting);
  const room = useWindowDimensions().height < ROOM_FOR_TWO_CARDS ? 1 : 2;
  const [reportedId, setReportedId] = useState<string | null>(null);
  const { heldBottle } = me;

  const news = [notice, heldBottle, conversation].filter(Boolean).length;
  const intro = !introduced && news === 0 && own.length === 0 && !me.watching;
  const maySearch = !heldBottle && !me.activeConversationId && notice?.kind !== 'failure';
  const offerWatch = hasNew === false && notice?.kind !== 'limit' && !(intro && room === 1);
  const watch = maySearch && (me.watching || offerWatch);
  const shown = news + Number(intro) + Number(watch);
  // A closed conversation's banner says where its bottle is.
  const told = conversation?.closed ? conversation.bottle : null;

  return (
    <>
      {notice && <OceanNoticeCard notice={notice} quota={me.quota} onReport={setReportedId} />}
      {intro && <IntroCard onDismiss={() => dispatch(introDismissed())} />}
      {heldBottle && (
        <HoldCard until={heldBottle.heldUntil} onPress={() => navigation.navigate('FoundBottle')} />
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
      {watch && <WatchCard me={me} hasNew={hasNew ?? false} />}
      {shown <= room && (
        <OwnBottlesCard
          bottles={
            told ? own.filter(({ id, state }) => id !== told.id && state === 'drifting') : own
          }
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
