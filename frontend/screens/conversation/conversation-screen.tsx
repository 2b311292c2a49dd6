import { useCallback, useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useConversationQuery } from '../../store/conversation/queries';
import { selectConversation } from '../../store/conversation/selectors';
import { selectLatestConversationId } from '../../store/conversation/waiting';
import { useHistoryInfiniteQuery } from '../../store/conversation/history';
import { useAppSelector } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { useCatchUpQuery } from '../../store/conversation/thread';
import { ConversationView } from './conversation-view';

/** Without an id, as from a mail's link, it shows the active conversation or else the latest. */
export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const latestId = useAppSelector(selectLatestConversationId);
  const id = route.params?.conversationId ?? latestId;

  const options = { skip: !id, refetchOnMountOrArgChange: true };
  const messages = useCatchUpQuery(id ?? '', options);
  const summary = useConversationQuery(id ?? '', options);
  const history = useHistoryInfiniteQuery(undefined, { skip: id !== undefined });
  const conversation = useAppSelector((state) => (id ? selectConversation(state, id) : null));
  const toOcean = useCallback(() => navigation.popTo('Tabs', { screen: 'Ocean' }), [navigation]);

  useEffect(() => {
    if (id === null) toOcean();
  }, [id, toOcean]);

  const { error, refetch } = id ? summary : history;
  const failure = failureOf(error);
  if (!conversation || failure?.code === 'not_found') {
    return (
      <Screen header={<TopBar onBack={navigation.goBack} />}>
        {failure ? <ErrorState failure={failure} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  return (
    <ConversationView
      key={conversation.id}
      conversation={conversation}
      caughtUp={messages.isSuccess && !messages.isFetching}
      failure={failureOf(messages.error)}
      onRetry={messages.refetch}
      onBack={navigation.goBack}
      onDone={toOcean}
    />
  );
}
