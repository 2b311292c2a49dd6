import type { Conversation } from '@bottle/protocol/conversations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmWindow } from '../../components/confirm-window';
import { KeepOutChoice } from '../../components/keep-out-choice';
import { Text } from '../../components/text';
import { useLeaveMutation } from '../../store/conversation/actions';
import { failureOf } from '../../store/server';

interface LeaveWindowProps {
  conversation: Conversation;
  onLeft: () => void;
  onClose: () => void;
}

export function LeaveWindow({
  conversation,
  onLeft,
  onClose,
}: LeaveWindowProps): ReactElement | null {
  const { id, state, reveal } = conversation;
  const { t } = useTranslation('conversation');
  const [leave, { isLoading: busy, error }] = useLeaveMutation();
  const [keepOut, setKeepOut] = useState<string | null>(null);

  async function confirm(): Promise<void> {
    if (!(await leave({ id, keepOut })).error) onLeft();
  }

  if (state === 'closed' && !busy) return null;
  return (
    <ConfirmWindow
      danger
      title={t('leave.title')}
      message={t('leave.warning')}
      confirmLabel={t('menu.leave')}
      busy={busy}
      error={failureOf(error)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {reveal === 'revealed' && (
        <Text bold centred>
          {t('leave.afterReveal')}
        </Text>
      )}
      <KeepOutChoice conversation={conversation} value={keepOut} onChange={setKeepOut} />
    </ConfirmWindow>
  );
}
