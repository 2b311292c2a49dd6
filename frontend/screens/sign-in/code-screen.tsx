import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/failure';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useConfirmCodeMutation, useRequestCodeMutation } from '../../store/account/sign-in';
import { forgetAwaitedCode } from '../../store/account/sign-in-code';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import { CodeForm } from './code-form';
import { WaitingList } from './waiting-list';

export function CodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { email, codeToken, intent = 'create' } = route.params;
  const dispatch = useAppDispatch();
  const [confirmCode, confirming] = useConfirmCodeMutation();
  const [requestCode] = useRequestCodeMutation();
  /** The right code, for an address that has no account. It stays good until one is created. */
  const [unusedCode, setUnusedCode] = useState<string | null>(null);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void dispatch(forgetAwaitedCode())),
    [dispatch, navigation],
  );

  async function confirm(code: string): Promise<Failure | null> {
    const { error } = await confirmCode({ codeToken, code, create: intent === 'create' });
    const failure = failureOf(error);
    if (failure?.cause === 'no_account') setUnusedCode(code);
    return failure;
  }

  async function resend(): Promise<Failure | null> {
    const { data: sent, error } = await requestCode({ email, intent });
    if (sent) {
      navigation.setParams({ codeToken: sent.token });
      dispatch(toastShown(t(sent.delayed ? 'code.delayed' : 'code.resent')));
    }
    return failureOf(error);
  }

  async function create(code: string): Promise<void> {
    const { error } = await confirmCode({ codeToken, code, create: true });
    if (error?.code !== 'unauthenticated') return;
    setUnusedCode(null);
    dispatch(toastShown(t('code.spent')));
  }

  if (unusedCode === null) {
    return (
      <CodeForm email={email} onConfirm={confirm} onResend={resend} onBack={navigation.goBack} />
    );
  }

  const failure = failureOf(confirming.error);
  const abroad = failure?.code === 'country_unavailable';
  return (
    <Screen
      header={<TopBar onBack={navigation.goBack} />}
      footer={
        <>
          {!abroad && (
            <>
              <ErrorText centred error={failure?.cause === 'no_account' ? null : failure} />
              <Button
                label={t('noAccount.create')}
                busy={confirming.isLoading}
                onPress={() => void create(unusedCode)}
              />
            </>
          )}
          <Button variant="outline" label={t('noAccount.other')} onPress={navigation.goBack} />
        </>
      }
    >
      {abroad ? (
        <WaitingList />
      ) : (
        <EmptyState
          icon="user-x"
          title={t('noAccount.title')}
          message={t('noAccount.message', { email })}
        />
      )}
    </Screen>
  );
}
