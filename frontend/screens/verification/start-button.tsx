import type { VerificationStep } from '@bottle/protocol/verification';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { failureOf } from '../../store/server';
import { useBeginAttemptMutation } from '../../store/account/verification';

export interface StartProps {
  onStart: (steps: VerificationStep[]) => void;
}

interface StartButtonProps extends StartProps {
  label: string;
  disabled?: boolean;
}

export function StartButton({ label, disabled, onStart }: StartButtonProps): ReactElement {
  const [begin, { isLoading, error }] = useBeginAttemptMutation();

  async function start(): Promise<void> {
    const { data } = await begin();
    if (data) onStart(data.steps);
  }

  return (
    <>
      <ErrorText centred error={failureOf(error)} />
      <Button label={label} busy={isLoading} disabled={disabled} onPress={() => void start()} />
    </>
  );
}
