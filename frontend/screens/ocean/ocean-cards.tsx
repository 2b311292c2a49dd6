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
import { useCardRoom } from './use-card-room';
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

/** What floats above the two buttons: as many cards as fit whole, the most urgent first. */
export function OceanCards(props: OceanCardsProps): ReactElement {
  const { me, notice, introduced, hasNew, conversation, onWrite } = props;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const room = useCardRoom();
  const searched = useAppSelector(({ ocean }) => ocean.search === 'empty');
  const throwing = useAppSelector(({ ocean }) => ocean.thrown !== null);
  const [reportedId, setReportedId] = useState<string | null>(null);
  const { heldBottle, watching } = me;

  // A closed conversation's banner says where its own bottle is.
  const toldId = conversation?.closed && conversation.bottle?.id;
  const own = (props.own ?? []).filter(
    ({ id, state }) => !toldId || (id !== toldId && state === 'drifting'),
  );
  const maySearch = !heldBottle && !me.activeConversationId && notice?.kind !== 'failure';
  const showsWatch = maySearch && (watching || (hasNew === false && notice?.kind !== 'limit'));

  const banner = conversation && (
    <ConversationBanner
      key="conversation"
      conversation={conversation}
      onOpen={() =>
        navigation.navigate('Conversation', { conversationId: conversation.conversationId })
      }
      onWrite={onWrite}
    />
  );
  const watch = showsWatch && <WatchCard key="watch" me={me} hasNew={hasNew ?? false} />;
  const urgent = [
    !conversation?.closed && banner,
    heldBottle && (
      <HoldCard
        key="hold"
        until={heldBottle.heldUntil}
        onPress={() => navigation.navigate('FoundBottle')}
      />
    ),
    notice && (
      <OceanNoticeCard key="notice" notice={notice} quota={me.quota} onReport={setReportedId} />
    ),
    searched && watch,
    conversation?.closed && banner,
  ].filter(Boolean);
  const cards = [
    ...urgent,
    !searched && watching && watch,
    !introduced && <HowItWorksCard key="intro" onDismiss={() => dispatch(introDismissed())} />,
    own.length > 0 && (
      <OwnBottlesCard key="own" bottles={own} onPress={() => navigation.navigate('MyBottles')} />
    ),
    !searched && !watching && watch,
  ].filter(Boolean);

  // The hint shows once in each browser. It then takes the last place, from any card that had it.
  const mayHint = own.length > 0 && !throwing && urgent.length < room;
  const last = cards[room - 1];
  return (
    <>
      {[
        ...cards.slice(0, room - 1),
        mayHint ? <HomeScreenHint key="hint">{last}</HomeScreenHint> : last,
      ]}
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
