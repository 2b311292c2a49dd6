import type { VerificationStep } from '@bottle/protocol/verification';
import type { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Screen } from '../../components/screen';
import { StepBar } from '../../components/step-bar';
import { Text } from '../../components/text';
import { useAppDispatch } from '../../store/hooks';
import { mePatched } from '../../store/session/me';
import { failureOf } from '../../store/server';
import { useSendFramesMutation } from '../../store/account/verification';
import { useCamera } from './use-camera';
import { Viewfinder } from './viewfinder';

interface CaptureProps {
  steps: VerificationStep[];
  onBack: () => void;
}

export function Capture({ steps, onBack }: CaptureProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const dispatch = useAppDispatch();
  const [sendFrames, sending] = useSendFramesMutation();
  const view = useRef<CameraView>(null);
  const camera = useCamera(view);
  const [frames, setFrames] = useState<string[]>([]);

  const index = Math.min(frames.length, steps.length - 1);
  const step = steps[index] ?? 'front';
  const failure = failureOf(sending.error);

  async function send(all: string[]): Promise<void> {
    const { error } = await sendFrames(all);
    if (!error) dispatch(mePatched({ verification: 'pending', retake: null }));
  }

  async function shoot(): Promise<void> {
    const frame = await camera.shoot();
    if (!frame) return;
    setFrames([...frames, frame]);
    if (frames.length + 1 === steps.length) await send([...frames, frame]);
  }

  const hasError = failure !== null || camera.state === 'failed' || camera.state === 'sideways';
  const isComplete = frames.length === steps.length;
  const footer = failure ? (
    // Frames that the server refused are no use; those that never reached it can be sent again.
    failure.code === 'invalid' ? (
      <>
        <ErrorText centred error={t('capture.refused')} />
        <Button label={t('capture.restart')} onPress={onBack} />
      </>
    ) : (
      <>
        <ErrorText centred error={failure} />
        <Button label={t('capture.resend')} onPress={() => void send(frames)} />
      </>
    )
  ) : camera.state === 'failed' && !isComplete ? (
    <>
      <ErrorText centred error={t('capture.cameraFailed')} />
      <Button label={t('common:retry')} onPress={camera.restart} />
    </>
  ) : (
    <>
      <ErrorText centred error={camera.state === 'sideways' ? t('capture.sideways') : null} />
      <Button
        icon="camera"
        label={t('capture.shoot')}
        disabled={camera.state === 'starting'}
        busy={camera.state === 'shooting' || isComplete}
        onPress={() => void shoot()}
      />
    </>
  );

  return (
    <Screen
      header={<StepBar step={index + 1} count={steps.length} onBack={onBack} />}
      footer={footer}
      style={styles.content}
    >
      <Text role="heading" aria-live="polite" variant="heading" centred>
        {t(`steps.${step}.prompt`)}
      </Text>
      <Viewfinder
        key={camera.restarts}
        ref={view}
        step={step}
        onCameraReady={camera.onReady}
        onMountError={camera.onError}
      />
      {!hasError && (
        <Text centred colour="hint">
          {t(`steps.${step}.hint`)}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'space-evenly' } });
