import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BOTTLE_COLOURS, type SeaColours } from '../theme/sea-colours';
import { Layer } from './layer';
import { lightOf, type Seascape } from './seascape';
import { sway } from './track';

interface SkyProps {
  scape: Seascape;
  colours: SeaColours;
  night: boolean;
}

const TWINKLES = [
  sway(5200, { opacity: 1 }, { opacity: 0.3 }),
  sway(7400, { opacity: 0.25 }, { opacity: 0.9 }),
];

const CLOUD = 'M14 36a13 13 0 0 1 3-26 19 19 0 0 1 34-1 14 14 0 0 1 21 8 10 10 0 0 1 8 19Z';
const CLOUDS = [
  { across: -0.5, above: 116, width: 84, track: sway(46_000, { x: -22 }, { x: 26 }) },
  { across: 0.84, above: 72, width: 58, track: sway(38_000, { x: 12 }, { x: -26 }) },
];

export const Sky = memo(function Sky({ scape, colours, night }: SkyProps): ReactElement {
  const { width, horizon, scale, spread } = scape;
  const { x, y, radius } = lightOf(scape, night);
  const starry = useDeferredValue(night, false);
  const light = { cx: x, cy: y, fill: colours.light };

  return (
    <>
      {starry &&
        TWINKLES.map((track, set) => (
          <Layer key={set} loop track={track}>
            <Stars scape={scape} set={set} colour={colours.light} />
          </Layer>
        ))}
      <Svg width={width} height={horizon + 20} style={styles.fixed}>
        <Circle {...light} r={radius + 36 * scale} opacity={night ? 0.04 : 0.13} />
        <Circle {...light} r={radius + 17 * scale} opacity={night ? 0.07 : 0.22} />
        <Circle {...light} r={radius} />
        {night && (
          <G
            transform={`translate(${light.cx} ${light.cy}) scale(${scale})`}
            fill={BOTTLE_COLOURS.paperShade}
            opacity={0.6}
          >
            <Circle cx={-8} cy={-6} r={4.5} />
            <Circle cx={7} cy={8} r={5.5} />
            <Circle cx={9} cy={-9} r={2.4} />
          </G>
        )}
        <G transform={`translate(${width / 2 - 0.66 * spread} ${horizon}) scale(${scale})`}>
          <Path
            d="M-74 12C-56 0-44-15-22-17S4-19 16-13 44-8 70 12ZM-16-15l2.5-24h7L-4-15ZM-15-39h10v-2h-2v-6h1l-4-4.5-4 4.5h1v6h-2Z"
            fill={colours.island}
          />
          {night && <Circle cx={-10} cy={-44} r={8} fill={colours.light} opacity={0.14} />}
          <Circle cx={-10} cy={-44} r={2} fill={night ? colours.light : colours.cloud} />
        </G>
      </Svg>
      {CLOUDS.map((cloud) => (
        <Layer
          key={cloud.across}
          loop
          track={cloud.track}
          style={{
            left: width / 2 + cloud.across * spread - (cloud.width * scale) / 2,
            top: horizon - cloud.above * scale,
          }}
        >
          <Svg width={cloud.width * scale} height={(cloud.width * scale) / 2} viewBox="0 -6 90 45">
            <Path d={CLOUD} fill={colours.cloud} />
          </Svg>
        </Layer>
      ))}
    </>
  );
});

function Stars(props: { scape: Seascape; set: number; colour: string }): ReactElement {
  const { width, horizon } = props.scape;
  const count = Math.min(70, Math.round((width * horizon) / 6500));

  return (
    <Svg width={width} height={horizon}>
      {Array.from({ length: count }, (_, star) => {
        const seed = star * 2 + props.set + 1;
        return (
          <Circle
            key={star}
            cx={scatter(seed, 12.9898) * width}
            cy={scatter(seed, 78.233) * horizon * 0.88}
            r={0.6 + scatter(seed, 37.719) * 0.8}
            fill={props.colour}
          />
        );
      })}
    </Svg>
  );
}

/** Looks random between 0 and 1, yet puts each star in the same place every night. */
function scatter(seed: number, axis: number): number {
  return Math.abs(Math.sin(seed * axis) * 43_758.5453) % 1;
}

const GLINTS = [
  {
    d: 'M-30 15h34M14 15h12M-6 29h22',
    track: sway(4200, { x: -4, opacity: 0.75 }, { x: 4, opacity: 0.25 }),
  },
  {
    d: 'M-18 22h10M2 22h30M-24 29h8',
    track: sway(5400, { x: 4, opacity: 0.25 }, { x: -4, opacity: 0.7 }),
  },
];

/** The trail of the sun or the moon on the farthest water. */
export const Glints = memo(function Glints({ scape }: { scape: Seascape }): ReactElement {
  const width = 80 * scape.scale;
  const left = lightOf(scape, false).x - width / 2;

  return (
    <>
      {GLINTS.map(({ d, track }) => (
        <Layer key={d} loop track={track} style={{ left, top: scape.horizon }}>
          <Svg width={width} height={width / 2} viewBox="-40 0 80 40">
            <Path d={d} stroke={BOTTLE_COLOURS.paper} strokeWidth={2.4} strokeLinecap="round" />
          </Svg>
        </Layer>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ fixed: { position: 'absolute' } });
