import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/column';
import { BOTTLE, BottleArt } from '../../sea/bottle-art';
import { Layer } from '../../sea/layer';
import type { Frame } from '../../sea/scenes/script';
import { RESTING_TURN, restingPlace } from '../../sea/scenes/scripts';
import type { Seascape } from '../../sea/seascape';
import { Paused } from '../../sea/paused';
import { sway } from '../../sea/track';
import { Transition } from '../../sea/transition';
import { useInView } from '../../sea/use-in-view';
import { SPACE } from '../../theme/measures';
import { useReducedMotion } from '../../theme/reduced-motion';

const ROCKING = sway(4600, { x: 0, turn: 0 }, { x: -9, turn: -7 });
const NOWHERE: Frame = { x: 0, y: 0, width: 0, height: 0 };

interface OpenedBottleProps {
  scape: Seascape;
  paper: ReactNode;
  /** A scene is drawing the paper and the bottle. */
  inScene: boolean;
  onPlaced: (frame: Frame) => void;
}

/** The open paper, with its emptied bottle lying under its corner. */
export function OpenedBottle({ scape, paper, inScene, onPlaced }: OpenedBottleProps): ReactElement {
  const place = useRef<View>(null);
  const reducedMotion = useReducedMotion();
  const inView = useInView();
  const rest = restingPlace(scape, NOWHERE);
  const measure = () =>
    place.current?.measureInWindow((x, y, width, height) => onPlaced({ x, y, width, height }));

  return (
    <Column onLayout={measure} style={[styles.column, { paddingBottom: rest.y * 1.7 }]}>
      <View
        ref={place}
        collapsable={false}
        onLayout={measure}
        style={[styles.shrinks, inScene && styles.unseen]}
      >
        <Transition
          duration={500}
          style={[styles.shrinks, { transform: [{ rotate: inScene ? '0deg' : '-1deg' }] }]}
        >
          {paper}
        </Transition>
        <View
          aria-hidden
          style={[
            styles.bottle,
            {
              transform: [
                { translateX: rest.x },
                { translateY: rest.y },
                { rotate: `${RESTING_TURN}deg` },
                { scale: rest.scale },
              ],
            },
          ]}
        >
          <Paused value={inScene || reducedMotion || !inView}>
            <Layer loop track={ROCKING}>
              <BottleArt parts={['glass', 'shine']} />
            </Layer>
          </Paused>
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'center', paddingTop: SPACE.s },
  shrinks: { flexShrink: 1 },
  unseen: { opacity: 0 },
  bottle: {
    position: 'absolute',
    width: BOTTLE.width,
    height: BOTTLE.height,
    right: -BOTTLE.width / 2,
    bottom: -BOTTLE.height / 2,
    pointerEvents: 'none',
  },
});
