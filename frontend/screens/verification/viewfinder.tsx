import type { VerificationStep } from '@bottle/protocol/verification';
import { CameraView, type CameraViewProps } from 'expo-camera';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/icon';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

const ARROW = 32;
const ASPECT = 3 / 4;

interface ViewfinderProps extends Pick<CameraViewProps, 'onCameraReady' | 'onMountError'> {
  step: VerificationStep;
  ref: Ref<CameraView>;
}

/** The preview is a mirror, so the member's left is on the screen's left. */
export function Viewfinder({ step, ...camera }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = Math.min(window.width - 2 * (SPACE.gutter + ARROW), window.height * 0.36, 340);

  return (
    <View aria-hidden style={styles.stage}>
      {(['left', 'right'] as const).map(
        (side) =>
          step === side && (
            <View key={side} style={{ position: 'absolute', [side]: -ARROW }}>
              <Icon name={`chevrons-${side}`} size={ARROW} colour="accent" />
            </View>
          ),
      )}
      <View style={[styles.oval, { width, height: width / ASPECT }]}>
        <CameraView {...camera} facing="front" animateShutter={false} style={styles.camera} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  stage: { alignSelf: 'center', justifyContent: 'center' },
  oval: {
    overflow: 'hidden',
    borderRadius: '50%',
    borderWidth: 4,
    borderColor: colours.accent,
    backgroundColor: colours.field,
  },
  camera: { flex: 1 },
}));
