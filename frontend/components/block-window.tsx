import type { Conversation } from '@bottle/protocol/conversations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { partnerName } from '../chat/summary';
import { useBlockMutation } from '../store/conversation/actions';
import { useAppDispatch } from '../store/hooks';
import { failureOf } from '../store/server';
import { toastShown } from '../store/toast';
import { ConfirmWindow } from './confirm-window';
import { KeepOutChoice } from './keep-out-choice';

interface BlockWindowProps {
  conversation: Conversation;
  onBlocked: () => void;
  onClose: () => void;
}

export function BlockWindow({ conversation, onBlocked, onClose }: BlockWindowProps): ReactElement {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const [block, { isLoading, error }] = useBlockMutation();
  const [keepOut, setKeepOut] = useState<string | null>(null);
  const name = partnerName(conversation);
  const effects = [
    conversation.state === 'active' && t('block.closes'),
    conversation.reveal === 'revealed' && t('block.takesCard'),
    t('block.forGood'),
  ];

  async function confirm(): Promise<void> {
    if ((await block({ id: conversation.id, keepOut })).error) return;
    dispatch(toastShown(t('block.done', { name })));
    onBlocked();
  }

  return (
    <ConfirmWindow
      danger
      title={t('block.title', { name })}
      message={effects.filter(Boolean).join(' ')}
      confirmLabel={t('menu.block')}
      busy={isLoading}
      error={failureOf(error)}
      onConfirm={confirm}
      onClose={onClose}
    >
      <KeepOutChoice conversation={conversation} value={keepOut} onChange={setKeepOut} />
    </ConfirmWindow>
  );
}
