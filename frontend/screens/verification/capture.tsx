import { FRAME_SIDE } from '@bottle/protocol/picture-sizes';
import type { VerificationStep } from '@bottle/protocol/verification';
import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Screen } from '../../components/screen';
import { StepBar } from '../../components/step-bar';
import { Text } from '../../components/text';
import { discard } from '../../pictures/discard';
import { shrink } from '../../pictures/shrink';
import { useAppDispatch, useRequest } from '../../store/hooks';
import { attemptEnded, sendFrames } from '../../store/verification';
import { Viewfinder } from './viewfinder';

export function Capture({ steps }: { steps: VerificationStep[] }): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const dispatch = useAppDispatch();
  const send = useRequest(sendFrames);
  const camera = useRef<CameraView>(null);
  const [frames, setFrames] = useState<string[]>([]);
  const [ready, setReady] = useState(false);
  const [shooting, setShooting] = useState(false);
  const [cameraFailed, setCameraFailed] = useState(false);

  const [files] = useState<string[]>(() => []);
  useEffect(() => () => files.forEach(discard), [files]);

  const index = Math.min(frames.length, steps.length - 1);
  const step = steps[index] ?? 'front';
  const leave = (): void => void dispatch(attemptEnded());

  async function shoot(): Promise<void> {
    if (!camera.current) return;
    setShooting(true);
    setCameraFailed(false);
    try {
      const shot = await camera.current.takePictureAsync({ shutterSound: false });
      files.push(shot.uri);
      const frame = await shrink(shot, FRAME_SIDE);
      files.push(frame);
      setFrames([...frames, frame]);
      if (frames.length + 1 === steps.length) void send.run([...frames, frame]);
    } catch {
      setCameraFailed(true);
    }
    setShooting(false);
  }

  const footer = send.failure ? (
    // Frames that the server refused are no use; those that never reached it can be sent again.
    send.failure.code === 'invalid' ? (
      <>
        <ErrorText centred error={t('capture.refused')} />
        <Button label={t('capture.restart')} onPress={leave} />
      </>
    ) : (
      <>
        <ErrorText centred error={send.failure} />
        <Button label={t('capture.resend')} onPress={() => void send.run(frames)} />
      </>
    )
  ) : (
    <>
      <ErrorText centred error={cameraFailed ? t('capture.cameraFailed') : null} />
      <Button
        icon="camera"
        label={t('capture.shoot')}
        disabled={!ready}
        busy={shooting || frames.length === steps.length}
        onPress={() => void shoot()}
      />
    </>
  );

  return (
    <Screen
      header={<StepBar step={index + 1} count={steps.length} onBack={leave} />}
      footer={footer}
      style={styles.content}
    >
      <Text role="heading" aria-live="polite" variant="heading" centred>
        {t(`steps.${step}.prompt`)}
      </Text>
      <Viewfinder
        ref={camera}
        step={step}
        onCameraReady={() => setReady(true)}
        onMountError={() => setCameraFailed(true)}
      />
      <Text centred colour="hint">
        {t(`steps.${step}.hint`)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'space-evenly' } });
