import { MESSAGES_KEPT_DAYS, STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../store/hooks';
import { deleteAccount } from '../store/privacy';
import { ConfirmWindow } from './confirm-window';

interface DeleteAccountWindowProps {
  /** The member hasn't finished joining, so has no bottles or messages to be told about. */
  joining?: boolean;
  onClose: () => void;
}

export function DeleteAccountWindow({ joining, onClose }: DeleteAccountWindowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { run, busy, failure } = useRequest(deleteAccount);
  const erased = joining
    ? t('deletion.erasedJoining')
    : t('deletion.erased', { messageDays: MESSAGES_KEPT_DAYS });

  return (
    <ConfirmWindow
      danger
      title={t('deletion.title')}
      message={`${erased}\n\n${t('deletion.rejoining', { standingDays: STANDING_KEPT_DAYS })}`}
      confirmLabel={t('deletion.confirm')}
      busy={busy}
      error={failure}
      onConfirm={() => void run()}
      onClose={onClose}
    />
  );
}
