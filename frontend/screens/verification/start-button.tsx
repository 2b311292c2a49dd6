import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { useRequest } from '../../store/hooks';
import { beginAttempt } from '../../store/verification';

interface StartButtonProps {
  label: string;
  disabled?: boolean;
}

export function StartButton({ label, disabled }: StartButtonProps): ReactElement {
  const { run, busy, failure } = useRequest(beginAttempt);
  return (
    <>
      <ErrorText centred error={failure} />
      <Button label={label} busy={busy} disabled={disabled} onPress={() => void run()} />
    </>
  );
}
