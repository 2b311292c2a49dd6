import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Notice } from '../../components/notice';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectConfig, selectIsLocal } from '../../store/session/me';
import { failureOf } from '../../store/server';
import { useConfirmCodeMutation, useRequestCodeMutation } from '../../store/account/sign-in';
import { forgetAwaitedCode } from '../../store/account/sign-in-code';
import { toastShown } from '../../store/toast';
import { CodeInput } from './code-input';

const { digits, minutes } = SIGN_IN_CODE;

export function CodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { email, codeToken } = route.params;
  const dispatch = useAppDispatch();
  const isLocal = useAppSelector(selectIsLocal);
  const config = useAppSelector(selectConfig);
  const [confirmCode, confirming] = useConfirmCodeMutation();
  const [requestCode, resending] = useRequestCodeMutation();
  const [code, setCode] = useState('');

  useEffect(
    () => navigation.addListener('beforeRemove', () => void dispatch(forgetAwaitedCode())),
    [dispatch, navigation],
  );

  async function confirm(whole: string): Promise<void> {
    const { error } = await confirmCode({ codeToken, code: whole });
    if (error?.code === 'wrong_code') setCode('');
  }

  function type(next: string): void {
    if (confirming.isLoading || next === code) return;
    setCode(next);
    confirming.reset();
    if (resending.isError) resending.reset();
    if (next.length === digits) void confirm(next);
  }

  async function resend(): Promise<void> {
    if (confirming.isError) confirming.reset();
    setCode('');
    const { data: sent } = await requestCode({ email, config });
    if (!sent) return;
    navigation.setParams({ codeToken: sent.token });
    dispatch(toastShown(t(sent.delayed ? 'code.delayed' : 'code.resent')));
  }

  const failure = failureOf(confirming.error);
  const spent = failure?.code === 'unauthenticated';

  return (
    <Screen
      header={<TopBar onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:continue')}
          disabled={code.length < digits}
          busy={confirming.isLoading}
          onPress={() => void confirm(code)}
        />
      }
    >
      <Question title={t('code.title')} message={t('code.message', { email, digits, minutes })} />
      <CodeInput
        label={t('code.label')}
        code={code}
        invalid={spent || failure?.code === 'wrong_code'}
        onChange={type}
      />
      <ErrorText error={spent ? t('code.spent') : (failure ?? failureOf(resending.error))} />
      {isLocal && <Notice icon="terminal" message={t('code.localHint')} />}
      <LinkButton
        label={t('code.resend')}
        disabled={resending.isLoading}
        onPress={() => void resend()}
      />
    </Screen>
  );
}
