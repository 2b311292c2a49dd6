import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Column } from '../../components/column';
import { BOTTLE, BottleArt } from '../../sea/bottle-art';
import { Layer, Stillness } from '../../sea/layer';
import type { Frame } from '../../sea/scenes/script';
import { BERTH_TURN, berthOf } from '../../sea/scenes/scripts';
import type { Seascape } from '../../sea/seascape';
import { sway } from '../../sea/track';
import { useInView } from '../../sea/use-in-view';
import { SPACE } from '../../theme/measures';

const ROCKING = sway(4600, { x: 0, turn: 0 }, { x: -9, turn: -7 });
const NOWHERE: Frame = { x: 0, y: 0, width: 0, height: 0 };

interface ReadingTableProps {
  scape: Seascape;
  letter: ReactNode;
  /** A scene is drawing the letter and the bottle. */
  inScene: boolean;
  onPlaced: (frame: Frame) => void;
}

/** The open letter, with its emptied bottle lying under its corner. */
export function ReadingTable({
  scape,
  letter,
  inScene,
  onPlaced,
}: ReadingTableProps): ReactElement {
  const place = useRef<View>(null);
  const reducedMotion = useReducedMotion();
  const inView = useInView();
  const berth = berthOf(scape, NOWHERE);
  const measure = () =>
    place.current?.measureInWindow((x, y, width, height) => onPlaced({ x, y, width, height }));

  return (
    <Column onLayout={measure} style={[styles.table, { paddingBottom: berth.y * 1.7 }]}>
      <View
        ref={place}
        collapsable={false}
        onLayout={measure}
        style={[styles.shrinks, inScene && styles.unseen]}
      >
        <Animated.View
          style={[
            styles.shrinks,
            {
              transform: [{ rotate: inScene ? '0deg' : '-1deg' }],
              transitionProperty: 'transform',
              transitionDuration: reducedMotion ? 0 : 500,
            },
          ]}
        >
          {letter}
        </Animated.View>
        <View
          aria-hidden
          style={[
            styles.bottle,
            {
              transform: [
                { translateX: berth.x },
                { translateY: berth.y },
                { rotate: `${BERTH_TURN}deg` },
                { scale: berth.scale },
              ],
            },
          ]}
        >
          <Stillness value={inScene || reducedMotion || !inView}>
            <Layer loop track={ROCKING}>
              <BottleArt parts={['glass', 'shine']} />
            </Layer>
          </Stillness>
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, justifyContent: 'center', paddingTop: SPACE.s },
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
