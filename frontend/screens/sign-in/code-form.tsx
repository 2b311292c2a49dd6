import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/failure';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Notice } from '../../components/notice';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocal } from '../../store/session/me';
import { CodeInput } from './code-input';

interface CodeFormProps {
  email: string;
  /** Replaces the wording, which is that of signing in by default. */
  words?: { title: string; message: string; label: string };
  /** Each gives what went wrong, or null. */
  onConfirm: (code: string) => Promise<Failure | null>;
  onResend: () => Promise<Failure | null>;
  onBack: () => void;
}

const { digits, minutes } = SIGN_IN_CODE;

/** A whole screen that asks for a mailed code, and sends it as soon as it is complete. */
export function CodeForm({
  email,
  words,
  onConfirm,
  onResend,
  onBack,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const isLocal = useAppSelector(selectIsLocal);
  const [code, setCode] = useState('');
  const [busy, setBusy] = useState<'confirming' | 'resending' | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function attempt(work: typeof busy, call: () => Promise<Failure | null>): Promise<void> {
    setBusy(work);
    setFailure(null);
    const outcome = await call();
    setBusy(null);
    setFailure(outcome);
    if (outcome?.code === 'wrong_code') setCode('');
  }

  const confirm = (whole: string): void => void attempt('confirming', () => onConfirm(whole));

  function type(next: string): void {
    if (busy === 'confirming' || next === code) return;
    setCode(next);
    setFailure(null);
    if (next.length === digits) confirm(next);
  }

  function resend(): void {
    setCode('');
    void attempt('resending', onResend);
  }

  const spent = failure?.code === 'unauthenticated' || failure?.cause === 'code_expired';

  return (
    <Screen
      header={<TopBar onBack={onBack} />}
      footer={
        <Button
          label={t('common:continue')}
          disabled={code.length < digits}
          busy={busy === 'confirming'}
          onPress={() => confirm(code)}
        />
      }
    >
      <Question
        title={words?.title ?? t('code.title')}
        message={words?.message ?? t('code.message', { email, digits, minutes })}
      />
      <CodeInput
        label={words?.label ?? t('code.label')}
        code={code}
        invalid={spent || failure?.code === 'wrong_code'}
        onChange={type}
      />
      <ErrorText error={spent ? t('code.spent') : failure} />
      {isLocal && <Notice icon="terminal" message={t('code.localHint')} />}
      <LinkButton label={t('code.resend')} disabled={busy !== null} onPress={resend} />
    </Screen>
  );
}
