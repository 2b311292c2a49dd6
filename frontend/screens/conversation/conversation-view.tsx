import type { Conversation } from '@bottle/protocol/conversations';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { partnerName } from '../../chat/summary';
import { lacksFirstUnread } from '../../chat/thread';
import { Column } from '../../components/column';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import { conversationEnded, selectCurrentId, selectThread } from '../../store/conversation/slice';
import { useAppDispatch, useAppSelector, useConversationOwner } from '../../store/hooks';
import { SPACE } from '../../theme/measures';
import { ClosedNotice } from './closed-notice';
import { Composer } from './composer';
import { ConnectionNotice } from './connection-notice';
import { ConversationWindows, type WindowName } from './conversation-windows';
import { MessageList } from './message-list';
import { RevealButton } from './reveal-button';
import { SilenceNotice } from './silence-notice';
import { useReveal } from './use-reveal';

interface ConversationViewProps {
  conversation: Conversation;
  onBack: () => void;
  /** The member has left, reported, or closed the view of a conversation that had closed. */
  onDone: () => void;
}

export const ConversationView = memo(function ConversationView({
  conversation,
  onBack,
  onDone,
}: ConversationViewProps): ReactElement {
  const { id, card, messageCount } = conversation;
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const owner = useConversationOwner();
  const isCurrent = useAppSelector(selectCurrentId) === id;
  const thread = useAppSelector((state) => selectThread(state, id));
  const [open, setOpen] = useState<WindowName | null>(null);
  const reveal = useReveal(id);
  const input = useRef<TextInput>(null);
  const active = conversation.state === 'active';

  // Offline, what the device has is better than nothing.
  const awaitsUnread = lacksFirstUnread(thread, conversation) && !thread.failure;
  const hasMessages = messageCount === 0 || (thread.checkedSeq !== null && !awaitsUnread);

  // Meanwhile it has closed, been revealed on another device, or lost its card.
  const canReveal = active && conversation.reveal !== 'revealed';
  if ((open === 'reveal' && !canReveal) || (open === 'card' && !card)) setOpen(null);

  const accepting = reveal.asking && conversation.reveal === 'asked';
  const showsCard = active && (card ? !thread.cardSeen : accepting);

  function pressReveal(): void {
    if (conversation.reveal === 'revealed') setOpen('card');
    else if (conversation.reveal === 'waiting') reveal.set(false);
    else setOpen('reveal');
  }

  function closeView(): void {
    dispatch(conversationEnded(id));
    onDone();
  }

  return (
    <Screen
      scrolls={false}
      showsNews={!isCurrent}
      header={
        <TopBar
          title={partnerName(conversation)}
          subtitle={t('count', { count: messageCount })}
          onBack={onBack}
          right={
            (active || conversation.reportable || !conversation.blocked) && (
              <IconButton
                icon="more-vertical"
                label={t('menu.title')}
                onPress={() => setOpen('menu')}
              />
            )
          }
        />
      }
    >
      {active && (
        <ConnectionNotice>
          <SilenceNotice conversation={conversation} onLeave={() => setOpen('leave')} />
        </ConnectionNotice>
      )}
      {hasMessages ? (
        <MessageList
          conversation={conversation}
          thread={thread}
          covered={open !== null && active}
          input={input}
        />
      ) : thread.failure ? (
        <ErrorState failure={thread.failure} onRetry={() => void owner.refresh(id)} />
      ) : (
        <LoadingState />
      )}
      <Column style={styles.foot}>
        {(conversation.reveal === 'revealed' ? card !== null : active) && (
          <RevealButton state={conversation.reveal} busy={reveal.busy} onPress={pressReveal} />
        )}
        {active ? (
          <Composer conversation={conversation} input={input} />
        ) : (
          <ClosedNotice
            conversation={conversation}
            onKeepOut={() => setOpen('keepOut')}
            onClose={closeView}
          />
        )}
      </Column>
      <ConversationWindows
        conversation={conversation}
        open={open ?? (showsCard ? 'card' : null)}
        onOpen={setOpen}
        onReveal={() => reveal.set(true)}
        onDone={onDone}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  // On a small phone with large text and the keyboard open, the input gives up its extra lines.
  foot: {
    flexShrink: 1,
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.s,
  },
});
