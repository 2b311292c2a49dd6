import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOTTLE_COLOURS } from '../../theme/sea-colours';
import { BOTTLE, BottleArt } from '../bottle-art';
import { Layer } from '../layer';
import { Pop, Splash } from './bursts';
import { ROLL_THICKNESS, type Script } from './script';

interface StageProps {
  script: Script;
  /** The open paper, which fills the script's frame. */
  paper: ReactNode;
}

/** Draws a script's props and sets them moving. */
export const Stage = memo(function Stage({ script, paper }: StageProps): ReactElement {
  const { frame, splash, pop } = script;
  const sheet = { width: frame.width, height: frame.height };

  return (
    <View aria-hidden style={styles.stage}>
      {/* A window slides up while the paper slides down in it, so the text stays put as it is hidden. */}
      <View style={{ position: 'absolute', left: frame.x, top: frame.y }}>
        <Layer track={script.paper} style={{ ...sheet, overflow: 'hidden' }}>
          <Layer track={script.paper.map((step) => ({ ...step, y: -(step.y ?? 0) }))} style={sheet}>
            {paper}
          </Layer>
        </Layer>
      </View>

      <Layer track={script.bottle} style={styles.bottle}>
        <BottleArt parts={['glass']} />
        <Layer track={script.scroll} style={styles.part}>
          <BottleArt parts={['scroll']} />
        </Layer>
        <Layer track={script.cork} style={styles.cork}>
          <BottleArt parts={['cork']} />
        </Layer>
        <View style={styles.part}>
          <BottleArt parts={['shine']} />
        </View>
      </Layer>

      <Layer
        track={script.roll}
        style={{ ...styles.roll, left: -frame.width / 2 - 4, width: frame.width + 8 }}
      >
        <View style={styles.rollShade} />
      </Layer>

      {splash && <Splash {...splash} />}
      {pop && <Pop {...pop} />}
    </View>
  );
});

const part = { position: 'absolute', width: BOTTLE.width, height: BOTTLE.height } as const;

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  bottle: { ...part, left: -BOTTLE.width / 2, top: -BOTTLE.height / 2 },
  part,
  cork: { ...part, transformOrigin: [BOTTLE.width / 2, BOTTLE.mouth, 0] },
  roll: {
    top: -ROLL_THICKNESS / 2,
    height: ROLL_THICKNESS,
    borderRadius: 9,
    overflow: 'hidden',
    justifyContent: 'flex-end',
    backgroundColor: BOTTLE_COLOURS.paper,
    boxShadow: '0 -3px 8px rgba(51, 41, 26, 0.22)',
  },
  rollShade: { height: 8, backgroundColor: BOTTLE_COLOURS.paperShade },
});
