import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { useRequest } from '../../store/hooks';
import { signInWithPasskey } from '../../store/sign-in';

export function PasskeyButton(): ReactElement {
  const { t } = useTranslation('signIn');
  const { run, busy, failure, value: signedIn } = useRequest(signInWithPasskey);

  const refused = failure?.code === 'unauthenticated' && t('passkey.unknown');
  const unused = signedIn === false && !busy ? t('passkey.unused') : null;

  return (
    <>
      <Button icon="key" label={t('passkey.use')} busy={busy} onPress={() => void run()} />
      <ErrorText centred error={refused || failure || unused} />
    </>
  );
}
