import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { partnerName } from '../../chat/thread';
import { ConfirmWindow } from '../../components/confirm-window';
import { MenuWindow, type MenuItem } from '../../components/menu-window';
import { ReportWindow } from '../../components/report-window';
import { cardSeen, revealExplained } from '../../store/conversation';
import { leaveConversation } from '../../store/conversation-thunks';
import { useAppDispatch, useRequest } from '../../store/hooks';
import { RevealCardWindow } from './reveal-card-window';

export type WindowName = 'menu' | 'leave' | 'report' | 'reveal' | 'card';

interface ConversationWindowsProps {
  conversation: Conversation;
  open: WindowName | null;
  onOpen: (name: WindowName | null) => void;
  onReveal: () => void;
  onLeft: () => void;
  onReported: () => void;
}

/** At most one at a time, which is all that iOS presents. */
export function ConversationWindows({
  conversation,
  open,
  onOpen,
  onReveal,
  onLeft,
  onReported,
}: ConversationWindowsProps): ReactElement | null {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const leave = useRequest(leaveConversation);
  const { id, card, reveal } = conversation;
  const active = conversation.state === 'active';

  function close(): void {
    leave.clearFailure();
    onOpen(null);
  }

  if (open === 'menu') {
    const items: MenuItem[] = [];
    if (active) {
      items.push({ label: t('menu.leave'), icon: 'log-out', onPress: () => onOpen('leave') });
    }
    if (conversation.reportable) {
      const onPress = () => onOpen('report');
      items.push({ label: t('menu.report'), icon: 'flag', danger: true, onPress });
    }
    return <MenuWindow title={partnerName(conversation)} items={items} onClose={close} />;
  }

  if (open === 'leave' && (active || leave.busy)) {
    return (
      <ConfirmWindow
        danger
        title={t('leave.title')}
        message={t('leave.warning')}
        confirmLabel={t('menu.leave')}
        busy={leave.busy}
        error={leave.failure}
        onConfirm={async () => (await leave.run(id)).ok && onLeft()}
        onClose={close}
      />
    );
  }

  if (open === 'report') {
    return (
      <ReportWindow
        target={{ conversationId: id }}
        onClose={close}
        onReported={() => {
          close();
          onReported();
        }}
      />
    );
  }

  if (open === 'reveal' && active) {
    const accepting = reveal === 'asked';
    const outcome = t(accepting ? 'reveal.beforeAccepting' : 'reveal.beforeAsking');
    return (
      <ConfirmWindow
        title={t('reveal.title')}
        message={`${t('reveal.shares')}\n\n${outcome}`}
        confirmLabel={t(accepting ? 'reveal.accept' : 'reveal.ask')}
        cancelLabel={t('reveal.notNow')}
        onConfirm={() => {
          close();
          dispatch(revealExplained(id));
          onReveal();
        }}
        onClose={close}
      />
    );
  }

  if (open === 'card' && card) {
    return (
      <RevealCardWindow
        card={card}
        onClose={() => {
          close();
          dispatch(cardSeen(id));
        }}
      />
    );
  }
  return null;
}
