import type { OnboardingStep } from '@bottle/protocol/me';
import { selectMe } from './me';
import type { RootState } from '../store';

export type Stage =
  'sanction' | 'underage' | 'signed_out' | 'starting' | 'passkey_offer' | OnboardingStep;

/** Decides which screens exist. The server's word on onboarding is what makes it resume. */
export function selectStage(state: RootState): Stage {
  const { session } = state;
  const me = selectMe(state);
  if (session.sanction) return 'sanction';
  if (session.underage) return 'underage';
  if (!session.token) return 'signed_out';
  if (!me) return 'starting';
  // After the age gate, so that an account about to be deleted leaves no passkey on the phone.
  if (session.offerPasskey && me.onboarding !== 'birth_date') return 'passkey_offer';
  return me.onboarding;
}
