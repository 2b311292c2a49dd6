import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { partnerName } from '../../chat/summary';
import { BlockWindow } from '../../components/block-window';
import { MenuWindow, type MenuItem } from '../../components/menu-window';
import { ReportWindow } from '../../components/report-window';
import { cardSeen } from '../../store/conversation/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnBottles } from '../../store/ocean/queries';
import { TakeBackWindow } from '../my-bottles/take-back-window';
import { LeaveWindow } from './leave-window';
import { RevealCardWindow } from './reveal-card-window';
import { RevealWindow } from './reveal-window';

export type WindowName = 'menu' | 'leave' | 'keepOut' | 'block' | 'report' | 'reveal' | 'card';

interface ConversationWindowsProps {
  conversation: Conversation;
  open: WindowName | null;
  onOpen: (name: WindowName | null) => void;
  onReveal: () => void;
  onDone: () => void;
}

export function ConversationWindows({
  conversation,
  open,
  onOpen,
  onReveal,
  onDone,
}: ConversationWindowsProps): ReactElement | null {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const { id, reveal } = conversation;
  const active = conversation.state === 'active';

  const bottle = useAppSelector(selectOwnBottles)?.find(
    (own) => own.id === conversation.bottle?.id,
  );
  const close = () => onOpen(null);

  function finish(): void {
    close();
    onDone();
  }

  if (open === 'menu') {
    const items: MenuItem[] = [];
    if (active) {
      items.push({ label: t('menu.leave'), icon: 'log-out', onPress: () => onOpen('leave') });
    }
    if (!conversation.blocked) {
      items.push({ label: t('menu.block'), icon: 'slash', onPress: () => onOpen('block') });
    }
    if (conversation.reportable) {
      const onPress = () => onOpen('report');
      items.push({ label: t('menu.report'), icon: 'flag', danger: true, onPress });
    }
    return <MenuWindow title={partnerName(conversation)} items={items} onClose={close} />;
  }

  if (open === 'leave')
    return <LeaveWindow conversation={conversation} onLeft={finish} onClose={close} />;

  if (open === 'block')
    return <BlockWindow conversation={conversation} onBlocked={finish} onClose={close} />;

  if (open === 'keepOut' && bottle) return <TakeBackWindow bottle={bottle} onClose={close} />;

  if (open === 'report') {
    return <ReportWindow target={{ conversationId: id }} onClose={close} onReported={finish} />;
  }

  if (open === 'reveal') {
    return (
      <RevealWindow
        accepting={reveal === 'asked'}
        onConfirm={() => {
          close();
          onReveal();
        }}
        onClose={close}
      />
    );
  }

  if (open === 'card') {
    return (
      <RevealCardWindow
        conversation={conversation}
        onClose={() => {
          close();
          dispatch(cardSeen(id));
        }}
      />
    );
  }
  return null;
}
