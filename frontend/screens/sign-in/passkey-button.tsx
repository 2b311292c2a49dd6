import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { useSignInWithPasskeyMutation } from '../../store/account/passkeys';
import { failureOf } from '../../store/server';

/** `onDone` is for a member who signs in again. A first sign-in replaces the whole screen. */
export function PasskeyButton({ onDone }: { onDone?: () => Promise<void> }): ReactElement {
  const { t } = useTranslation(['signIn', 'account']);
  const [signIn, { isLoading, error, data: cause }] = useSignInWithPasskeyMutation();

  const failure = failureOf(error);
  const refused = failure?.code === 'unauthenticated' && t('passkey.unknown');
  const foreign = onDone && failure?.code === 'invalid' && t('account:signInAgain.otherPasskey');
  const unused = cause && t(cause === 'failed' ? 'passkey.failed' : 'passkey.unused');

  async function choose(): Promise<void> {
    if ((await signIn()).data === null) await onDone?.();
  }

  return (
    <>
      <Button icon="key" label={t('passkey.use')} busy={isLoading} onPress={() => void choose()} />
      <ErrorText centred error={refused || foreign || failure || unused} />
    </>
  );
}
