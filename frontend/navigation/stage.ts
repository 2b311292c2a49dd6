import type { OnboardingStep } from '@bottle/protocol/me';
import type { RootState } from '../store/store';

export type Stage = 'sanction' | 'underage' | 'signed_out' | 'starting' | OnboardingStep;

/** Decides which screens exist. The server's word on onboarding is what makes it resume. */
export function selectStage({ session }: RootState): Stage {
  if (session.sanction) return 'sanction';
  if (session.underage) return 'underage';
  if (!session.token) return 'signed_out';
  return session.me?.onboarding ?? 'starting';
}
