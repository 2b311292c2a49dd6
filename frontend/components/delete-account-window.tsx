import { MESSAGES_KEPT_DAYS, STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectMe } from '../store/session/me';
import { useDeleteAccountMutation } from '../store/account/privacy';
import { failureOf } from '../store/server';
import { ConfirmWindow } from './confirm-window';

interface DeleteAccountWindowProps {
  /** The member hasn't finished joining, so has no bottles or messages to be told about. */
  joining?: boolean;
  onClose: () => void;
}

export function DeleteAccountWindow({ joining, onClose }: DeleteAccountWindowProps): ReactElement {
  const { t } = useTranslation('settings');
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  // A member who is locked out can't read their plan.
  const mayHavePremium = useAppSelector((state) => selectMe(state)?.isPremium ?? true);
  const paragraphs: string[] = [
    joining
      ? t('deletion.erasedJoining')
      : t('deletion.erased', { messageDays: MESSAGES_KEPT_DAYS }),
    t('deletion.rejoining', { standingDays: STANDING_KEPT_DAYS }),
  ];
  if (mayHavePremium) paragraphs.unshift(t('deletion.premium'));

  return (
    <ConfirmWindow
      danger
      title={t('deletion.title')}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('deletion.confirm')}
      busy={isLoading}
      error={failureOf(error)}
      onConfirm={() => void deleteAccount()}
      onClose={onClose}
    />
  );
}
