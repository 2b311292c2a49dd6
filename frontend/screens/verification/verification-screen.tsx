import type { RetakeReason } from '@bottle/protocol/verification';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/me';
import { CameraAccess } from './camera-access';
import { Capture } from './capture';
import { Consent } from './consent';
import { Failed, InReview, Pending, Retake } from './results';

export function VerificationScreen(): ReactElement {
  const me = useAppSelector(selectMe);
  const steps = useAppSelector((state) => state.verification.steps);

  if (!me || me.verification === 'pending' || me.verification === 'passed') return <Pending />;
  if (me.verification === 'review') return <InReview />;
  if (steps) {
    return (
      <CameraAccess>
        <Capture steps={steps} />
      </CameraAccess>
    );
  }
  if (me.retake) return <Retake reason={me.retake as RetakeReason} />;
  return me.verification === 'failed' ? <Failed /> : <Consent />;
}
