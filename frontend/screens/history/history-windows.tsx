import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { partnerName } from '../../chat/thread';
import { ConfirmWindow } from '../../components/confirm-window';
import { MenuWindow, type MenuItem } from '../../components/menu-window';
import { ReportWindow } from '../../components/report-window';
import { conversationEnded } from '../../store/conversation';
import { deleteFromHistory } from '../../store/history';
import { useAppDispatch, useRequest } from '../../store/hooks';
import { toastShown } from '../../store/toast';

export interface OpenWindow {
  name: 'menu' | 'delete' | 'report';
  conversation: Conversation;
}

interface HistoryWindowsProps extends OpenWindow {
  onOpen: (window: OpenWindow | null) => void;
}

export function HistoryWindows({ name, conversation, onOpen }: HistoryWindowsProps): ReactElement {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const deletion = useRequest(deleteFromHistory);
  const partner = partnerName(conversation);
  const close = () => onOpen(null);

  async function confirmDeletion(): Promise<void> {
    if (!(await deletion.run(conversation.id)).ok) return;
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
    return <MenuWindow title={partner} items={items} onClose={close} />;
  }

  if (name === 'report') {
    return (
      <ReportWindow
        target={{ conversationId: conversation.id }}
        onClose={close}
        onReported={() => {
          close();
          dispatch(conversationEnded(conversation.id));
        }}
      />
    );
  }

  return (
    <ConfirmWindow
      danger
      title={t('history.deleteTitle', { name: partner })}
      message={t('history.deleteWarning')}
      confirmLabel={t('history.delete')}
      busy={deletion.busy}
      error={deletion.failure}
      onConfirm={confirmDeletion}
      onClose={close}
    />
  );
}
