import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../api/failure';
import { Button } from './button';
import { ErrorText } from './error-text';
import { Text } from './text';
import { Window } from './window';

interface ConfirmWindowProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string | Failure | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmWindow({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  onClose,
}: ConfirmWindowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Window
      title={title}
      onClose={busy ? undefined : onClose}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'brand'}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="outline"
            disabled={busy}
            onPress={onClose}
          />
        </>
      }
    >
      <Text centred>{message}</Text>
      <ErrorText centred error={error} />
    </Window>
  );
}
