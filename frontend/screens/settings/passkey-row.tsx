import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/describe-failure';
import { passkeysAvailable } from '../../passkeys/available';
import { useAppDispatch, useRequest } from '../../store/hooks';
import { addPasskey } from '../../store/sign-in';
import { toastShown } from '../../store/toast';
import { TaskRow } from './task-row';

export function PasskeyRow(): ReactElement | null {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { run, busy } = useRequest(addPasskey);
  if (!passkeysAvailable()) return null;

  async function add(): Promise<void> {
    const outcome = await run();
    if (!outcome.ok) dispatch(toastShown(describeFailure(outcome.failure)));
    else if (!outcome.value) dispatch(toastShown(t('passkey.unmade')));
  }

  return (
    <TaskRow
      divided
      icon="key"
      label={t('passkey.label')}
      detail={t('passkey.detail')}
      busy={busy}
      onPress={() => void add()}
    />
  );
}
