import { readEmail } from '@bottle/protocol/credentials';
import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/failure';
import { Button } from '../../components/button';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import { useBackHandler } from '../../components/use-back-handler';
import type { ScreenProps } from '../../routes/routes';
import {
  useAskForAddressCodeMutation,
  useConfirmAddressMutation,
} from '../../store/account/address';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import { CodeForm } from '../sign-in/code-form';
import { EmailField } from '../sign-in/email-field';
import { SignInAgain } from './sign-in-again';

/** Asks for the new address, for a fresh sign-in if the server wants one, and then for the code. */
export function ChangeAddressScreen({
  navigation,
  route,
}: ScreenProps<'ChangeAddress'>): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const dispatch = useAppDispatch();
  const [askForCode, asking] = useAskForAddressCodeMutation();
  const [confirmAddress] = useConfirmAddressMutation();
  const [step, setStep] = useState<'address' | 'sign_in' | 'code'>('address');
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | Failure | null>(null);
  /** The address that the last code went to. */
  const [sentTo, setSentTo] = useState<string | null>(null);
  const email = readEmail(typed);
  const back = (): void => setStep('address');
  useBackHandler(step !== 'address', back);

  async function ask(address: string): Promise<Failure | null> {
    const failure = failureOf((await askForCode(address)).error);
    if (failure?.code === 'sign_in_again') setStep('sign_in');
    if (!failure) setSentTo(address);
    return failure;
  }

  async function send(): Promise<void> {
    if (email === null) return setError(t('signIn:email.malformed'));
    if (asking.isLoading) return;
    const failure = await ask(email);
    if (failure?.code === 'sign_in_again') return;
    if (failure && !(failure.code === 'rate_limited' && sentTo === email)) return refuse(failure);
    if (failure) dispatch(toastShown(t('signIn:code.tooMany')));
    setStep('code');
  }

  function refuse(failure: Failure): void {
    if (failure.cause === 'same_address') setError(t('address.same'));
    else if (failure.cause === 'address_taken') setError(t('address.taken'));
    else setError(failure.code === 'invalid' ? t('signIn:email.refused') : failure);
    back();
  }

  async function resend(address: string): Promise<Failure | null> {
    const failure = await ask(address);
    if (!failure) dispatch(toastShown(t('signIn:code.resent')));
    return failure;
  }

  async function confirm(address: string, code: string): Promise<Failure | null> {
    const failure = failureOf((await confirmAddress({ email: address, code })).error);
    if (failure?.cause === 'address_taken') refuse(failure);
    if (!failure) {
      dispatch(toastShown(t('address.changed')));
      navigation.goBack();
    }
    return failure;
  }

  if (step === 'sign_in') {
    return <SignInAgain email={route.params.current} onDone={send} onBack={back} />;
  }
  if (step === 'code' && sentTo) {
    return (
      <CodeForm
        email={sentTo}
        words={{
          title: t('address.codeTitle'),
          message: t('address.codeMessage', { email: sentTo, minutes: SIGN_IN_CODE.minutes }),
          label: t('address.codeLabel'),
        }}
        onConfirm={(code) => confirm(sentTo, code)}
        onResend={() => resend(sentTo)}
        onBack={back}
      />
    );
  }
  return (
    <Screen
      header={<TopBar onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('signIn:email.send')}
          busy={asking.isLoading}
          onPress={() => void send()}
        />
      }
    >
      <Question title={t('address.question')} message={t('address.explanation')} />
      <EmailField
        autoFocus
        label={t('address.label')}
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={() => void send()}
      />
    </Screen>
  );
}
