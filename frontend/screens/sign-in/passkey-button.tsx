import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { useSignInWithPasskeyMutation } from '../../store/account/passkeys';
import { failureOf } from '../../store/server';

export function PasskeyButton(): ReactElement {
  const { t } = useTranslation('signIn');
  const [signIn, { isLoading, error, data: cause }] = useSignInWithPasskeyMutation();

  const failure = failureOf(error);
  const refused = failure?.code === 'unauthenticated' && t('passkey.unknown');
  const unused = cause && t(cause === 'failed' ? 'passkey.failed' : 'passkey.unused');

  return (
    <>
      <Button icon="key" label={t('passkey.use')} busy={isLoading} onPress={() => void signIn()} />
      <ErrorText centred error={refused || failure || unused} />
    </>
  );
}
