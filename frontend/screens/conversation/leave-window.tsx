import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { KeepOutChoice } from '../../components/keep-out-choice';
import { Text } from '../../components/text';
import { Window } from '../../components/window';
import { useLeaveMutation } from '../../store/conversation/actions';
import { failureOf } from '../../store/server';

interface LeaveWindowProps {
  id: string;
  active: boolean;
  onLeft: () => void;
  onClose: () => void;
}

export function LeaveWindow({
  id,
  active,
  onLeft,
  onClose,
}: LeaveWindowProps): ReactElement | null {
  const { t } = useTranslation(['conversation', 'common']);
  const [leave, { isLoading: busy, error }] = useLeaveMutation();
  const [keepOut, setKeepOut] = useState<string | null>(null);

  async function confirm(): Promise<void> {
    if (!(await leave({ id, keepOut })).error) onLeft();
  }

  if (!active && !busy) return null;
  return (
    <Window
      title={t('leave.title')}
      onClose={busy ? undefined : onClose}
      actions={
        <>
          <ErrorText centred error={failureOf(error)} />
          <Button label={t('menu.leave')} variant="danger" busy={busy} onPress={confirm} />
          <Button label={t('common:cancel')} variant="outline" disabled={busy} onPress={onClose} />
        </>
      }
    >
      <Text centred>{t('leave.warning')}</Text>
      <KeepOutChoice conversationId={id} value={keepOut} onChange={setKeepOut} />
    </Window>
  );
}
