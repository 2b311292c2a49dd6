import type { Conversation } from '@bottle/protocol/conversations';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Column } from '../../components/column';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import { loadHistory, reloadHistory } from '../../store/history';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/me';
import { selectIsConnected } from '../../store/session';
import { HistoryRow } from './history-row';
import { HistoryWindows, type OpenWindow } from './history-windows';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { conversations, nextCursor, requestId, failure } = useAppSelector(
    (state) => state.history,
  );
  const activeId = useAppSelector((state) => selectMe(state)?.activeConversationId);
  const connected = useAppSelector(selectIsConnected);
  const focused = useIsFocused();
  const [open, setOpen] = useState<OpenWindow | null>(null);

  // Also when the active conversation closes, or may have while the connection was down.
  useEffect(() => {
    if (focused) void dispatch(reloadHistory());
  }, [dispatch, focused, activeId, connected]);

  const reload = () => dispatch(reloadHistory());

  function loadOlder(): void {
    if (nextCursor && !requestId && !failure) void dispatch(loadHistory({ cursor: nextCursor }));
  }

  const renderRow = (conversation: Conversation) => (
    <HistoryRow
      conversation={conversation}
      onOpen={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      onMenu={() => setOpen({ name: 'menu', conversation })}
      onSwiped={() => setOpen({ name: 'delete', conversation })}
    />
  );

  return (
    <Screen scrolls={!conversations?.length} header={<TopBar title={t('common:tabs.History')} />}>
      {conversations?.length ? (
        <FlashList
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          // A conversation that has just closed should push the others down, not hide above them.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadOlder}
          ListFooterComponent={
            failure && (
              <Column>
                <ErrorText centred error={failure} />
                <LinkButton label={t('common:retry')} onPress={reload} />
              </Column>
            )
          }
        />
      ) : conversations ? (
        <EmptyState icon="clock" title={t('history.emptyTitle')} message={t('history.empty')}>
          <Button
            label={t('history.toOcean')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Ocean' })}
          />
        </EmptyState>
      ) : failure ? (
        <ErrorState failure={failure} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
      {open && <HistoryWindows {...open} onOpen={setOpen} />}
    </Screen>
  );
}
