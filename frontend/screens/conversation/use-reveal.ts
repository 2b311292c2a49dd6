import { useState } from 'react';
import { describeFailure } from '../../i18n/describe-failure';
import { useSetRevealMutation } from '../../store/conversation-actions';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';

interface Reveal {
  busy: boolean;
  set: (requested: boolean) => void;
}

/** The answer can come between two taps, and the second would meet the button's opposite. */
const DOUBLE_TAP_MS = 500;

export function useReveal(conversationId: string): Reveal {
  const dispatch = useAppDispatch();
  const [setReveal, { isLoading }] = useSetRevealMutation();
  const [justTapped, setJustTapped] = useState(false);

  async function set(requested: boolean): Promise<void> {
    setJustTapped(true);
    setTimeout(() => setJustTapped(false), DOUBLE_TAP_MS);
    const failure = failureOf((await setReveal({ conversationId, requested })).error);
    if (failure) dispatch(toastShown(describeFailure(failure)));
  }

  return { busy: isLoading || justTapped, set };
}
