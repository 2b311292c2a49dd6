import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { BOTTLE_COLOURS } from '../../theme/sea-colours';
import { Layer } from '../layer';
import type { Point } from '../seascape';
import { sample } from '../track';
import { cut, SETTLE } from './script';

type BurstProps = Point & { at: number; scale: number };

const { spray } = BOTTLE_COLOURS;

const DROPS = [
  { reach: -52, lift: 40, size: 6 },
  { reach: -24, lift: 72, size: 8 },
  { reach: 6, lift: 92, size: 6 },
  { reach: 30, lift: 62, size: 9 },
  { reach: 56, lift: 36, size: 5 },
];

const CROWN =
  'M14 56C14 44 8 36 2 28c10 2 16 9 21 16 0-12-1-22-4-32 9 6 13 18 15 29 2-14 4-28 8-39 4 12 5 25 5 39 3-10 8-20 16-25-3 9-4 19-4 28 5-6 11-11 19-12-7 7-12 14-12 24-14 5-38 5-52 0Z';

export function Splash({ x, y, at, scale }: BurstProps): ReactElement {
  return (
    <View style={[styles.origin, { left: x, top: y, transform: [{ scale }] }]}>
      {[0, 110].map((lag) => (
        <Layer
          key={lag}
          style={styles.ripple}
          track={[
            { at: 0, scale: 0.15, opacity: 0 },
            ...cut(at + lag, 1),
            { at: at + 445, scale: 1 - lag / 300, opacity: 0, ease: 'ease-out' },
          ]}
        >
          <Svg width={180} height={44}>
            <Ellipse cx={90} cy={22} rx={86} ry={18} fill="none" stroke={spray} strokeWidth={4} />
          </Svg>
        </Layer>
      ))}
      <Layer
        style={styles.crown}
        track={[
          { at: 0, scaleX: 0.4, scaleY: 0, opacity: 0 },
          ...cut(at, 1),
          { at: at + 170, scaleX: 1, scaleY: 1, ease: SETTLE },
          { at: at + 380, scaleX: 1.3, scaleY: 0.05, opacity: 0, ease: 'ease-in' },
        ]}
      >
        <Svg width={80} height={60}>
          <Path d={CROWN} fill={spray} stroke={spray} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </Layer>
      {DROPS.map(({ reach, lift, size }) => (
        <Layer
          key={reach}
          style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: spray }}
          track={[
            { at: 0, opacity: 0 },
            { at: at + 19 },
            ...sample(
              at + 20,
              at + 440,
              (flown) => ({
                x: reach * flown - size / 2,
                y: -4 * lift * flown * (1 - flown),
                opacity: 1 - flown ** 4,
              }),
              10,
            ),
          ]}
        />
      ))}
    </View>
  );
}

/** The puff of a cork leaving the bottle. */
export function Pop({ x, y, at, scale }: BurstProps): ReactElement {
  return (
    <View style={[styles.origin, { left: x, top: y, transform: [{ scale }] }]}>
      <Layer
        style={styles.rays}
        track={[
          { at: 0, scale: 0.4, opacity: 0 },
          ...cut(at, 1),
          { at: at + 160, scale: 1, ease: SETTLE },
          { at: at + 320, scale: 1.15, opacity: 0 },
        ]}
      >
        <Svg width={120} height={120}>
          <Path
            d="M26 52l-16-5M36 34 24 22M52 24 48 8M84 34l12-12M94 52l16-5"
            stroke={spray}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 0, height: 0 },
  ripple: { left: -90, top: -22, width: 180, height: 44 },
  crown: { left: -40, top: -54, width: 80, height: 60, transformOrigin: '50% 92%' },
  rays: { left: -60, top: -60, width: 120, height: 120 },
});
