import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { partnerName } from '../../chat/summary';
import { BlockWindow } from '../../components/block-window';
import { ConfirmWindow } from '../../components/confirm-window';
import { MenuWindow, type MenuItem } from '../../components/menu-window';
import { ReportWindow } from '../../components/report-window';
import { useDeleteConversationMutation } from '../../store/conversation/actions';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';

export interface OpenWindow {
  name: 'menu' | 'delete' | 'block' | 'report';
  conversation: Conversation;
}

interface HistoryWindowsProps extends OpenWindow {
  onOpen: (window: OpenWindow | null) => void;
}

export function HistoryWindows({ name, conversation, onOpen }: HistoryWindowsProps): ReactElement {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const [deleteConversation, deletion] = useDeleteConversationMutation();
  const partner = partnerName(conversation);
  const close = () => onOpen(null);

  async function confirmDeletion(): Promise<void> {
    if ((await deleteConversation(conversation.id)).error) return;
    close();
    dispatch(toastShown(t('history.deleted')));
  }

  if (name === 'menu') {
    const opens = (next: OpenWindow['name']) => () => onOpen({ name: next, conversation });
    const items: MenuItem[] = [
      { label: t('history.delete'), icon: 'trash-2', danger: true, onPress: opens('delete') },
    ];
    if (conversation.reportable) {
      items.unshift({ label: t('menu.report'), icon: 'flag', onPress: opens('report') });
    }
    if (!conversation.blocked) {
      items.unshift({ label: t('menu.block'), icon: 'slash', onPress: opens('block') });
    }
    return <MenuWindow title={partner} items={items} onClose={close} />;
  }

  if (name === 'block') {
    return <BlockWindow conversation={conversation} onBlocked={close} onClose={close} />;
  }

  if (name === 'report') {
    return (
      <ReportWindow
        target={{ conversationId: conversation.id }}
        onClose={close}
        onReported={close}
      />
    );
  }

  return (
    <ConfirmWindow
      danger
      title={t('history.deleteTitle', { name: partner })}
      message={[
        t('history.deleteWarning'),
        conversation.card && t('history.deleteCard'),
        !conversation.blocked && t('history.deleteBlock'),
      ]
        .filter(Boolean)
        .join(' ')}
      confirmLabel={t('history.delete')}
      busy={deletion.isLoading}
      error={failureOf(deletion.error)}
      onConfirm={confirmDeletion}
      onClose={close}
    />
  );
}
