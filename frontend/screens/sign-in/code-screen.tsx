import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Notice } from '../../components/notice';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppSelector, useRequest } from '../../store/hooks';
import { selectIsLocal } from '../../store/me';
import { confirmCode, requestCode } from '../../store/sign-in';
import { toastShown } from '../../store/toast';
import { CodeInput } from './code-input';

const { digits, minutes } = SIGN_IN_CODE;

export function CodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { email, codeToken } = route.params;
  const dispatch = useAppDispatch();
  const isLocal = useAppSelector(selectIsLocal);
  const confirming = useRequest(confirmCode);
  const resending = useRequest(requestCode);
  const [code, setCode] = useState('');

  async function confirm(whole: string): Promise<void> {
    const outcome = await confirming.run({ codeToken, code: whole });
    if (!outcome.ok && outcome.failure.code === 'wrong_code') setCode('');
  }

  function type(next: string): void {
    if (confirming.busy || next === code) return;
    setCode(next);
    confirming.clearFailure();
    resending.clearFailure();
    if (next.length === digits) void confirm(next);
  }

  async function resend(): Promise<void> {
    confirming.clearFailure();
    const sent = await resending.run(email);
    if (!sent.ok) return;
    setCode('');
    navigation.setParams({ codeToken: sent.value });
    dispatch(toastShown(t('code.resent')));
  }

  const { failure } = confirming;
  const spent = failure?.code === 'unauthenticated';

  return (
    <Screen
      header={<TopBar onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:continue')}
          disabled={code.length < digits}
          busy={confirming.busy}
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
      <ErrorText error={spent ? t('code.spent') : (failure ?? resending.failure)} />
      {isLocal && <Notice icon="terminal" message={t('code.localHint')} />}
      <LinkButton
        label={t('code.resend')}
        disabled={resending.busy}
        onPress={() => void resend()}
      />
    </Screen>
  );
}
