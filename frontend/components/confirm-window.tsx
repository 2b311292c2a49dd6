import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../errors/failure';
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
  /** Shown under the message. */
  children?: ReactNode;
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
  children,
}: ConfirmWindowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Window
      title={title}
      onClose={busy ? undefined : onClose}
      actions={
        <>
          <ErrorText centred error={error} />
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
      {children}
    </Window>
  );
}
