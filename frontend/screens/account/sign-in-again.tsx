import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/failure';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import { passkeysAvailable } from '../../passkeys/available';
import { usePasskeysQuery } from '../../store/account/passkeys';
import { useConfirmCodeMutation, useRequestCodeMutation } from '../../store/account/sign-in';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import { CodeForm } from '../sign-in/code-form';
import { PasskeyButton } from '../sign-in/passkey-button';

interface SignInAgainProps {
  /** The account's current address. */
  email: string;
  onDone: () => Promise<void>;
  onBack: () => void;
}

/** Signs a member in again without ending their session, so that their drafts stay. */
export function SignInAgain({ email, onDone, onBack }: SignInAgainProps): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { data: passkeys } = usePasskeysQuery();
  const [requestCode, sending] = useRequestCodeMutation();
  const [confirmCode] = useConfirmCodeMutation();
  const [codeToken, setCodeToken] = useState<string | null>(null);
  const hasPasskey = Boolean(passkeys?.length) && passkeysAvailable();

  async function send(): Promise<Failure | null> {
    const { data: sent, error } = await requestCode({ email, intent: 'return' });
    if (sent) setCodeToken(sent.token);
    if (sent && codeToken) dispatch(toastShown(t('signIn:code.resent')));
    return failureOf(error);
  }

  async function confirm(token: string, code: string): Promise<Failure | null> {
    const failure = failureOf((await confirmCode({ codeToken: token, code, create: false })).error);
    if (!failure) await onDone();
    return failure;
  }

  if (codeToken) {
    return (
      <CodeForm
        email={email}
        onConfirm={(code) => confirm(codeToken, code)}
        onResend={send}
        onBack={onBack}
      />
    );
  }

  const failure = failureOf(sending.error);
  return (
    <Screen
      header={<TopBar onBack={onBack} />}
      footer={
        <>
          {hasPasskey && <PasskeyButton onDone={onDone} />}
          <ErrorText
            centred
            error={failure?.code === 'invalid' ? t('signInAgain.refused') : failure}
          />
          <Button
            variant={hasPasskey ? 'outline' : 'brand'}
            label={t('signIn:email.send')}
            busy={sending.isLoading}
            onPress={() => void send()}
          />
        </>
      }
    >
      <Question title={t('signInAgain.title')} message={t('signInAgain.message', { email })} />
      <LinkButton
        centred={false}
        label={t('signInAgain.lost')}
        onPress={() => navigation.navigate('Page', { page: 'contact' })}
      />
    </Screen>
  );
}
