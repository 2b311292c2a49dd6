import type { Me } from '@bottle/protocol/me';
import type { OwnBottle } from '@bottle/protocol/ocean';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { HomeScreenHint } from '../../components/home-screen-hint';
import { ReportWindow } from '../../components/report-window';
import { useHasPassed } from '../../components/time-left';
import type { Waiting } from '../../store/conversation/waiting';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { endingShown, introDismissed } from '../../store/ocean/slice';
import { Countdown } from '../found-bottle/countdown';
import { CardLink } from './card-link';
import { ConversationBanner } from './conversation-banner';
import { HowItWorksCard } from './how-it-works';
import type { OceanNotice } from './notice';
import { OceanNoticeCard } from './ocean-notice-card';
import { OwnBottlesCard } from './own-bottles-card';
import { useIsShort } from './use-is-short';
import { WatchCard } from './watch-card';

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
  const room = useIsShort() ? 1 : 2;
  const searched = useAppSelector(({ ocean }) => ocean.search === 'empty');
  const throwing = useAppSelector(({ ocean }) => ocean.thrown !== null);
  const [reportedId, setReportedId] = useState<string | null>(null);
  const { heldBottle } = me;

  const urgent = [notice, heldBottle, conversation].filter(Boolean).length;
  const maySearch = !heldBottle && !me.activeConversationId && notice?.kind !== 'failure';
  const offerWatch =
    hasNew === false && notice?.kind !== 'limit' && (introduced || searched || room > 1);
  const watch = maySearch && (me.watching || offerWatch);
  const intro = !introduced && urgent === 0 && Number(watch) < room;
  const shown = urgent + Number(intro) + Number(watch);
  // A closed conversation's banner says where its own bottle is.
  const toldId = conversation?.closed && conversation.bottle?.id;
  const onlyAdrift = toldId || (conversation && room === 1);
  const bottles = onlyAdrift
    ? own.filter(({ id, state }) => id !== toldId && state === 'drifting')
    : own;

  const lesserCards = (
    <>
      {intro && <HowItWorksCard onDismiss={() => dispatch(introDismissed())} />}
      {watch && <WatchCard me={me} hasNew={hasNew ?? false} brief={shown > room} />}
      {shown <= room && (
        <OwnBottlesCard
          bottles={bottles}
          brief={shown === room}
          onPress={() => navigation.navigate('MyBottles')}
        />
      )}
    </>
  );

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
      {heldBottle && (
        <HoldCard until={heldBottle.heldUntil} onPress={() => navigation.navigate('FoundBottle')} />
      )}
      {own.length > 0 && urgent === 0 && !searched && !throwing ? (
        // It shows once, and its children only where it doesn't.
        <HomeScreenHint>{lesserCards}</HomeScreenHint>
      ) : (
        lesserCards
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
