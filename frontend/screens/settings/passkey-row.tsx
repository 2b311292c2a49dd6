import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/describe-failure';
import { passkeysAvailable } from '../../passkeys/available';
import { useAppDispatch } from '../../store/hooks';
import { useAddPasskeyMutation } from '../../store/account/passkeys';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import { TaskRow } from './task-row';

export function PasskeyRow(): ReactElement | null {
  const { t } = useTranslation(['settings', 'signIn']);
  const dispatch = useAppDispatch();
  const [addPasskey, { isLoading }] = useAddPasskeyMutation();
  if (!passkeysAvailable()) return null;

  async function add(): Promise<void> {
    const { data: outcome, error } = await addPasskey();
    const failure = failureOf(error);
    if (failure) dispatch(toastShown(describeFailure(failure)));
    if (outcome) dispatch(toastShown(t(`signIn:passkey.${outcome}`)));
  }

  return (
    <TaskRow
      divided
      icon="key"
      label={t('passkey.label')}
      detail={t('passkey.detail')}
      busy={isLoading}
      onPress={() => void add()}
    />
  );
}
