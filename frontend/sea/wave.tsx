import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Layer } from './layer';
import { crestAt, type Seascape, type Swell } from './seascape';

const POINT_EVERY = 5;

interface WaveProps {
  scape: Seascape;
  swell: Swell;
  colour: string;
  foam: string;
}

/** Only the thin strip that holds the crest moves. The water under it is a plain box. */
export const Wave = memo(function Wave({ scape, swell, colour, foam }: WaveProps): ReactElement {
  const reach = Math.ceil(swell.amplitude * 1.1) + 2;
  const width = scape.width + swell.length;
  const height = reach * 2 + 2;

  const { crest, track } = useMemo(() => {
    const points = Array.from({ length: Math.ceil(width / POINT_EVERY) + 1 }, (_, index) => {
      const x = index * POINT_EVERY;
      return `${x} ${(reach + crestAt(swell, x)).toFixed(2)}`;
    });
    const start = swell.direction === 1 ? -swell.length : 0;
    return {
      crest: `M${points.join('L')}`,
      track: [
        { at: 0, x: start },
        { at: swell.period, x: start + swell.direction * swell.length },
      ],
    };
  }, [swell, width, reach]);

  return (
    <>
      <View
        style={{
          position: 'absolute',
          inset: 0,
          top: swell.level + reach,
          backgroundColor: colour,
        }}
      />
      <Layer loop track={track} style={{ left: 0, top: swell.level - reach, width, height }}>
        <Svg width={width} height={height}>
          <Path d={`${crest}V${height}H0Z`} fill={colour} />
          <Path d={crest} fill="none" stroke={foam} strokeWidth={1.5} />
        </Svg>
      </Layer>
    </>
  );
});
