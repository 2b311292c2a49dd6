import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { BOTTLE_COLOURS } from '../theme/sea-colours';
import { BOTTLE, BottleArt } from './bottle-art';
import { Layer } from './layer';
import { crestAt, type Seascape, type Swell } from './seascape';
import { sample } from './track';
import { Transition } from './transition';

export interface Placement {
  /** From -1 at the left of the picture to 1 at the right. */
  across: number;
  height: number;
  lean: number;
  /** Flies a pennant, to tell the member's own bottle from those that they could find. */
  own?: boolean;
}

/** The share of a bottle that stays out of the water. */
const FREEBOARD = 0.76;

interface FloatingBottleProps extends Placement {
  scape: Seascape;
  /** The swell in front of the bottle, which it rides. */
  swell: Swell;
  afloat: boolean;
}

/** A bottle that isn't afloat waits under water, so that it keeps time with its wave. */
export const FloatingBottle = memo(function FloatingBottle(
  props: FloatingBottleProps,
): ReactElement {
  const { scape, swell, across, lean, own, afloat } = props;
  const name = own ? 'own-bottle' : 'floating-bottle';
  const height = props.height * scape.scale;
  const width = (height * BOTTLE.width) / BOTTLE.height;
  const x = scape.width / 2 + across * scape.spread;

  const track = useMemo(
    () =>
      sample(
        0,
        swell.period,
        (progress) => {
          const under = x - swell.direction * swell.length * progress;
          const slope = (crestAt(swell, under + 8) - crestAt(swell, under - 8)) / 16;
          return { y: crestAt(swell, under), turn: slope * 26 };
        },
        48,
      ),
    [swell, x],
  );

  return (
    <Layer
      loop
      track={track}
      style={{ left: x - width / 2, top: swell.level - height * FREEBOARD, width, height }}
    >
      <Transition
        duration={700}
        testID={afloat ? name : undefined}
        style={{
          opacity: afloat ? 1 : 0,
          transform: [{ translateY: afloat ? 0 : height * FREEBOARD }, { rotate: `${lean}deg` }],
        }}
      >
        {own && (
          <Svg
            width={width * 1.5}
            height={width}
            viewBox="0 0 120 80"
            style={{ position: 'absolute', top: -width * 0.9 }}
          >
            <Path d="M42 8c22-4 34 16 66 16-26 8-42 22-66 22Z" fill={BOTTLE_COLOURS.ribbon} />
            <Path d="M40 6v74" stroke={BOTTLE_COLOURS.rim} strokeWidth={5} strokeLinecap="round" />
          </Svg>
        )}
        <BottleArt height={height} />
      </Transition>
    </Layer>
  );
});
