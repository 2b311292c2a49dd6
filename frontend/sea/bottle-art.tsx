import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { BOTTLE_COLOURS as COLOURS } from '../theme/sea-colours';

/** The box that every part is drawn in, so that parts stack into one bottle. */
export const BOTTLE = { width: 80, height: 200, mouth: 26, scrollTop: 100, scrollLength: 84 };

const OUTLINE =
  'M28 36V60C28 80 7 82 7 110V179a17 17 0 0 0 17 17h32a17 17 0 0 0 17-17V110C73 82 52 80 52 60V36Z';

const PARTS = {
  glass: (
    <G key="glass">
      <Path d={OUTLINE} fill={COLOURS.glass} />
      <Path
        d="M52 60c0 20 21 22 21 50v69a17 17 0 0 1-17 17H24a17 17 0 0 1-15-9h40a13 13 0 0 0 13-13v-62c0-26-15-30-16-52V36h6Z"
        fill={COLOURS.glassShade}
        opacity={0.55}
      />
    </G>
  ),
  scroll: (
    <G key="scroll">
      <Rect x={27} y={100} width={26} height={84} rx={5} fill={COLOURS.paper} />
      <Path d="M46 100h2a5 5 0 0 1 5 5v74a5 5 0 0 1-5 5h-2Z" fill={COLOURS.paperShade} />
      <Path
        d="M32 106c3-3 11-3 12 0s-7 4-8 1"
        fill="none"
        stroke={COLOURS.paperShade}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Rect x={26} y={130} width={28} height={8} rx={2} fill={COLOURS.ribbon} />
      <Path
        d="M40 135l-6 14M40 135l5 12"
        stroke={COLOURS.ribbon}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </G>
  ),
  cork: (
    <G key="cork">
      <Path
        d="M32 6h16a4 4 0 0 1 4 4l-3 34a3 3 0 0 1-3 3H34a3 3 0 0 1-3-3l-3-34a4 4 0 0 1 4-4Z"
        fill={COLOURS.cork}
      />
      <Path d="M45 6h3a4 4 0 0 1 4 4l-3 34a3 3 0 0 1-3 3h-3Z" fill={COLOURS.corkShade} />
      <Path
        d="M34 13h3M37 19h3"
        stroke={COLOURS.corkShade}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  ),
  shine: (
    <G key="shine">
      <Path d="M28 36h24v14H28Z" fill={COLOURS.glass} opacity={0.55} />
      <Path d={OUTLINE} fill="none" stroke={COLOURS.rim} strokeWidth={3} strokeLinejoin="round" />
      <Rect x={23} y={26} width={34} height={12} rx={5} fill={COLOURS.rim} />
      <Path
        d="M17 152v-40c0-7 2-12 6-17M17 163v5"
        fill="none"
        stroke={COLOURS.spray}
        strokeOpacity={0.8}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  ),
};

type Part = keyof typeof PARTS;

interface BottleArtProps {
  height?: number;
  /** From the back to the front. Scenes draw parts apart to move them apart. */
  parts?: readonly Part[];
}

export const BottleArt = memo(function BottleArt({
  height = BOTTLE.height,
  parts = ['glass', 'scroll', 'cork', 'shine'],
}: BottleArtProps): ReactElement {
  return (
    <Svg
      width={(height * BOTTLE.width) / BOTTLE.height}
      height={height}
      viewBox={`0 0 ${BOTTLE.width} ${BOTTLE.height}`}
    >
      {parts.map((part) => PARTS[part])}
    </Svg>
  );
});
