import type { OceanView } from '@bottle/protocol/ocean';
import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../theme/reduced-motion';
import { NIGHT_SEA, WELCOME_SEA } from '../theme/sea-colours';
import { FloatingBottle, type Placement } from './floating-bottle';
import { OWN_BOTTLE_ACROSS, type SeaVariant } from './seascape';
import { Glints, Sky } from './sky';
import { Paused } from './paused';
import { useSeaColours, useSeascape } from './use-seascape';
import { Wave } from './wave';

/** In order of appearance as the ocean fills. `behind` is the swell that each bottle rides. */
const PLACEMENTS: readonly (Placement & { behind: number })[] = [
  { behind: 2, across: 0.04, height: 138, lean: 24 },
  { behind: 1, across: -0.3, height: 46, lean: -38 },
  { behind: 1, across: 0.8, height: 50, lean: 34 },
  { behind: 2, across: 0.62, height: 72, lean: -26 },
  { behind: 1, across: -0.84, height: 38, lean: 42 },
];

/** It comes up where a thrown bottle goes under. */
const OWN_PLACEMENT: (typeof PLACEMENTS)[number] = {
  behind: 2,
  across: OWN_BOTTLE_ACROSS,
  height: 64,
  lean: -12,
  own: true,
};

const AFLOAT: Record<OceanView['bottles'], number> = { none: 0, few: 2, many: PLACEMENTS.length };

interface SeaProps {
  variant?: SeaVariant;
  bottles?: OceanView['bottles'];
  /** The member has a bottle adrift. */
  ownAdrift?: boolean;
  /** Stops all motion while nobody is looking. */
  resting?: boolean;
}

/** The backdrop of a whole window. It fills its parent and takes no touches. */
export const Sea = memo(function Sea({
  variant = 'ocean',
  bottles = 'none',
  ownAdrift = false,
  resting = false,
}: SeaProps): ReactElement {
  const scape = useSeascape(variant);
  const reducedMotion = useReducedMotion();
  const natural = useSeaColours();
  const welcome = variant === 'welcome';
  const colours = welcome ? WELCOME_SEA : natural;
  const placements = {
    ocean: [...PLACEMENTS, OWN_PLACEMENT],
    welcome: [],
    reading: [],
  }[variant];
  const afloat = AFLOAT[bottles];
  // The first frame doesn't wait for the small things.
  const detailed = useDeferredValue(true, false);

  return (
    <View aria-hidden testID="sea" style={styles.sea}>
      {/* A new size restarts waves and bottles together, which keeps them in step. */}
      <Paused key={`${scape.width}x${scape.height}`} value={resting || reducedMotion}>
        <LinearGradient colors={colours.sky} style={{ height: scape.horizon + 20 }} />
        {!welcome && <Sky scape={scape} colours={colours} night={colours === NIGHT_SEA} />}
        {colours.waves.map((colour, depth) => {
          const swell = scape.swells[depth as 0 | 1 | 2 | 3];
          return (
            <Fragment key={depth}>
              {placements.map(
                ({ behind, ...placement }, rank) =>
                  detailed &&
                  behind === depth && (
                    <FloatingBottle
                      key={rank}
                      {...placement}
                      scape={scape}
                      swell={swell}
                      afloat={placement.own ? ownAdrift : rank < afloat}
                    />
                  ),
              )}
              <Wave scape={scape} swell={swell} colour={colour} foam={colours.foam} />
              {detailed && depth === 0 && !welcome && <Glints scape={scape} />}
            </Fragment>
          );
        })}
      </Paused>
    </View>
  );
});

const styles = StyleSheet.create({
  sea: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
