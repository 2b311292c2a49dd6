import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, type TextInput } from 'react-native';
import { newestSeq, partnerName } from '../../chat/thread';
import { Column } from '../../components/column';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { conversationEnded, messagesSeen } from '../../store/conversation';
import { selectThread } from '../../store/conversation-selectors';
import { refreshConversation } from '../../store/conversation-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACE } from '../../theme/measures';
import { ClosedNotice } from './closed-notice';
import { Composer } from './composer';
import { ConnectionNotice } from './connection-notice';
import { ConversationWindows, type WindowName } from './conversation-windows';
import { MessageList } from './message-list';
import { RevealButton } from './reveal-button';
import { useReveal } from './use-reveal';

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId: id } = route.params;
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const thread = useAppSelector((state) => selectThread(state, id));
  const focused = useIsFocused();
  const [open, setOpen] = useState<WindowName | null>(null);
  const reveal = useReveal(id);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    void dispatch(refreshConversation(id));
  }, [dispatch, id]);

  useEffect(() => {
    const inView = focused && AppState.currentState !== 'background';
    if (inView && thread.loaded && thread.readSeq < newestSeq(thread)) dispatch(messagesSeen(id));
  }, [dispatch, focused, id, thread]);

  const { summary, failure } = thread;
  if (!summary || !thread.loaded) {
    return (
      <Screen header={<TopBar onBack={navigation.goBack} />}>
        {failure ? (
          <ErrorState failure={failure} onRetry={() => dispatch(refreshConversation(id))} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const active = summary.state === 'active';
  const toOcean = () => navigation.popTo('Tabs', { screen: 'Ocean' });

  function end(): void {
    dispatch(conversationEnded(id));
    toOcean();
  }

  function pressReveal(): void {
    if (summary?.reveal === 'revealed') setOpen('card');
    else if (summary?.reveal === 'waiting') reveal.set(false);
    else if (thread.revealExplained) reveal.set(true);
    else setOpen('reveal');
  }

  return (
    <Screen
      scrolls={false}
      header={
        <TopBar
          title={partnerName(summary)}
          subtitle={t('count', { count: summary.messageCount })}
          onBack={navigation.goBack}
          right={
            (active || summary.reportable) && (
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
      {active && <ConnectionNotice />}
      <MessageList
        key={id}
        conversation={summary}
        messages={thread.messages}
        hasOlder={thread.hasOlder}
        input={input}
      />
      <Column style={styles.foot}>
        {(summary.reveal === 'revealed' ? summary.card !== null : active) && (
          <RevealButton state={summary.reveal} busy={reveal.busy} onPress={pressReveal} />
        )}
        {active ? (
          <Composer conversation={summary} input={input} />
        ) : (
          <ClosedNotice conversation={summary} onClose={end} />
        )}
      </Column>
      <ConversationWindows
        conversation={summary}
        open={open ?? (active && summary.card && !thread.cardSeen ? 'card' : null)}
        onOpen={setOpen}
        onReveal={() => reveal.set(true)}
        onLeft={toOcean}
        onReported={end}
      />
    </Screen>
  );
}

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
