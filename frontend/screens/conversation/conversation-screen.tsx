import { useCallback, useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { selectSummary, selectThread } from '../../store/conversation/slice';
import { selectLatestConversationId } from '../../store/conversation/waiting';
import { useHistoryInfiniteQuery } from '../../store/conversation/history';
import { useAppSelector, useConversationOwner } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { ConversationView } from './conversation-view';

/** Without an id, as from a mail's link, it shows the active conversation or else the latest. */
export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const latestId = useAppSelector(selectLatestConversationId);
  const id = route.params?.conversationId ?? latestId;

  const owner = useConversationOwner();
  const history = useHistoryInfiniteQuery(undefined, { skip: id !== undefined });
  const conversation = useAppSelector((state) => selectSummary(state, id ?? null));
  const threadFailure = useAppSelector((state) => selectThread(state, id ?? null).failure);
  const toOcean = useCallback(() => navigation.popTo('Tabs', { screen: 'Ocean' }), [navigation]);

  useEffect(() => {
    if (id === null) toOcean();
    return id ? owner.show(id) : undefined;
  }, [id, owner, toOcean]);

  if (!conversation) {
    const failure = id ? threadFailure : failureOf(history.error);
    const refetch = () => void (id ? owner.refresh(id) : history.refetch());
    return (
      <Screen showsNews={false} header={<TopBar onBack={navigation.goBack} />}>
        {failure ? <ErrorState failure={failure} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  return (
    <ConversationView
      key={conversation.id}
      conversation={conversation}
      onBack={navigation.goBack}
      onDone={toOcean}
    />
  );
}
