import type { SerializedError } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import type { Failure } from '../../errors/failure';
import { LinkButton } from '../../components/link-button';
import { useDoubleTapGuard } from '../../components/use-double-tap-guard';
import { describeFailure } from '../../i18n/describe-failure';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import type { ColourName } from '../../theme/colours';

interface ActionLinkProps {
  label: string;
  colour?: ColourName;
  /** Starts a mutation. */
  action: () => PromiseLike<{ error?: Failure | SerializedError }>;
}

/** A link that changes something on the server. It acts once on a double tap, and toasts a failure. */
export function ActionLink({ label, colour = 'accent', action }: ActionLinkProps): ReactElement {
  const dispatch = useAppDispatch();
  const { justTapped, noteTap } = useDoubleTapGuard();
  const [running, setRunning] = useState(false);
  const busy = running || justTapped;

  async function run(): Promise<void> {
    if (busy) return;
    noteTap();
    setRunning(true);
    const failure = failureOf((await action()).error);
    setRunning(false);
    if (failure) dispatch(toastShown(describeFailure(failure)));
  }

  return (
    <LinkButton
      label={label}
      centred={false}
      colour={busy ? 'hint' : colour}
      aria-busy={busy}
      onPress={() => void run()}
    />
  );
}
