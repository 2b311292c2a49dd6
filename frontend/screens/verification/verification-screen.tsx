import type { Me } from '@bottle/protocol/me';
import type { RetakeReason, VerificationStep } from '@bottle/protocol/verification';
import { useState, type ReactElement } from 'react';
import { useBackHandler } from '../../components/use-back-handler';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { CameraAccess } from './camera-access';
import { Capture } from './capture';
import { Consent } from './consent';
import { Failed, InReview, Pending, Retake } from './results';

export function VerificationScreen(): ReactElement {
  const me = useAppSelector(selectMe);

  if (!me || me.verification === 'pending' || me.verification === 'passed') return <Pending />;
  return me.verification === 'review' ? <InReview /> : <Attempt key={me.verification} me={me} />;
}

/** From the consent, or the last result, until the server has the new frames. */
function Attempt({ me }: { me: Me }): ReactElement {
  const [steps, setSteps] = useState<VerificationStep[] | null>(null);
  const leave = (): void => setSteps(null);
  useBackHandler(steps !== null, leave);

  if (steps) {
    return (
      <CameraAccess onBack={leave}>
        <Capture steps={steps} onBack={leave} />
      </CameraAccess>
    );
  }
  if (me.retake) return <Retake reason={me.retake as RetakeReason} onStart={setSteps} />;
  return me.verification === 'failed' ? (
    <Failed onStart={setSteps} />
  ) : (
    <Consent onStart={setSteps} />
  );
}
