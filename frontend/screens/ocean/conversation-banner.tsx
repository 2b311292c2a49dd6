import { UNANSWERED_DAYS } from '@bottle/protocol/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDeadline } from '../../chat/describe-day';
import { Card } from '../../components/card';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useMinute } from '../../components/use-minute';
import type { Waiting } from '../../store/conversation/waiting';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import { CardLink } from './card-link';

const WHERE_NOW = {
  drifts: 'own.summary.again',
  expired: 'own.summary.expired',
  kept_out: 'own.summary.removed',
  opened_again: 'own.summary.talking',
  spent: 'banner.bottleStays',
} as const;

const DAY_MS = 86_400_000;

interface ConversationBannerProps {
  conversation: Waiting;
  onOpen: () => void;
  onWrite: () => void;
}

export function ConversationBanner(props: ConversationBannerProps): ReactElement {
  const { t } = useTranslation(['ocean', 'conversation']);
  const now = useMinute();
  const styles = useStyles();
  const { closed, unread, myTurn, askedToReveal, news, closesAt, offerLeaveAt, bottle } =
    props.conversation;
  // An alias stays on one line with its number.
  const name = props.conversation.name?.replace(' #', '\u00a0#');
  const messages = unread > 0 && t('banner.unread', { count: unread });

  if (closed) {
    return (
      <Card onPress={props.onOpen}>
        <CardLink title={t(`banner.closed.${closed}`)}>
          {messages && <Line waits text={messages} />}
          {bottle ? (
            <Line text={t(WHERE_NOW[bottle.fate])} />
          ) : (
            <Line text={name ? t('banner.reread', { name }) : t('banner.open')} />
          )}
        </CardLink>
      </Card>
    );
  }

  function timeNote(): string | null {
    if (closesAt && Date.parse(closesAt) - now < DAY_MS) {
      const when = describeDeadline(closesAt, now);
      return t(`conversation:deadline.${myTurn ? 'mine' : 'theirs'}`, { when });
    }
    if (!offerLeaveAt || Date.parse(offerLeaveAt) > now) return null;
    return t('banner.unanswered', { days: UNANSWERED_DAYS });
  }

  const reveal = askedToReveal ? t('banner.asked') : news === 'revealed' && t('banner.revealed');
  const note = timeNote();
  // Three lines wouldn't fit a small phone, and the tab's badge counts the messages too.
  const waiting = [reveal, !(reveal && note) && messages].filter(Boolean).join('\n');
  return (
    <Card rows>
      <Touchable onPress={props.onOpen} style={styles.conversation}>
        <CardLink title={name ? t('banner.title', { name }) : t('banner.untitled')}>
          {waiting !== '' && <Line waits text={waiting} />}
          {(note || !waiting) && (
            <Line
              waits={myTurn && !waiting}
              text={note ?? t(myTurn ? 'banner.myTurn' : 'banner.open')}
            />
          )}
        </CardLink>
      </Touchable>
      <LinkButton label={t('banner.writeForLater')} centred={false} onPress={props.onWrite} />
    </Card>
  );
}

function Line({ text, waits = false }: { text: string; waits?: boolean }): ReactElement {
  return (
    <Text aria-live="polite" variant="small" bold={waits} colour={waits ? 'accent' : 'hint'}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  conversation: { paddingVertical: SPACE.m, borderBottomWidth: 1, borderColor: colours.line },
}));
