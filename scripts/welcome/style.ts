import { crestAt, seascapeOf, type Swell } from '../../frontend/sea/seascape';
import { lightColours as colours } from '../../frontend/theme/colours';
import {
  CARD_EDGE,
  COLUMN_WIDTH,
  CONTROL_HEIGHT,
  SPACE,
  TOUCH_TARGET,
  WELCOME,
} from '../../frontend/theme/measures';
import { WELCOME_SEA } from '../../frontend/theme/sea-colours';
import { TEXT_SIZES } from '../../frontend/theme/text-sizes';

/** In a window of this height the sea has a scale of 1. */
const COMMON_PHONE = { width: 390, height: 844 };
const sea = seascapeOf('welcome', COMMON_PHONE);

/** The words show at once in a system font, widened so that they wrap much as Montserrat will. */
const STAND_INS = `
  @font-face { font-family: StandIn; size-adjust: 112%; src: local(Arial), local(Roboto), local("Liberation Sans") }
  @font-face { font-family: StandIn; size-adjust: 110%; font-weight: 700 900; src: local("Arial Bold"), local("Roboto Bold"), local("Liberation Sans Bold") }`;

function fontFaces(fonts: string[]): string[] {
  return fonts.flatMap((url) => {
    const weight = /montserrat-latin-(\d+)/.exec(url)?.[1];
    if (!weight) return [];
    return `@font-face { font-family: Montserrat; font-weight: ${weight}; font-display: swap; src: url("${url}") }`;
  });
}

function text(variant: keyof typeof TEXT_SIZES, weight = 400): string {
  const { fontSize, lineHeight } = TEXT_SIZES[variant];
  return `font: ${weight} ${fontSize}px/${lineHeight}px Montserrat, StandIn, sans-serif`;
}

/** One length of a wave and the water under it, where the app's own starts moving. */
function wave(swell: Swell, colour: string | undefined): string {
  const reach = 20;
  const depth = COMMON_PHONE.height;
  const points = Array.from({ length: 25 }, (_, index) => {
    const x = (index * swell.length) / 24;
    return `${x.toFixed(1)} ${(reach + crestAt(swell, x)).toFixed(1)}`;
  });
  const crest = `M${points.join('L')}`;
  const svg = `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 ${swell.length} ${depth}' preserveAspectRatio='none'><path d='${crest}V${depth}H0Z' fill='${colour}'/><path d='${crest}' fill='none' stroke='${WELCOME_SEA.foam}' stroke-width='1.5'/></svg>`;
  const top = `calc(50dvh + ${swell.level - sea.horizon - reach} * var(--unit))`;
  const size = `round(${swell.length} * var(--unit), 1px) calc(${depth} * var(--unit))`;
  return `url("data:image/svg+xml,${svg.replaceAll('#', '%23')}") 0 ${top} / ${size} repeat-x`;
}

/** Welcome's layout in CSS. `fonts` are the addresses of the build's font files. */
export function welcomeStyle(fonts: string[]): string {
  const waves = sea.swells.map((swell, depth) => wave(swell, WELCOME_SEA.waves[depth])).reverse();
  return `${STAND_INS} ${fontFaces(fonts).join(' ')}
  .welcome {
    --unit: clamp(0.62px, 100dvh / ${COMMON_PHONE.height}, 1.2px);
    position: absolute; inset: 0; z-index: 1; display: flex; flex-direction: column;
    padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
    background: ${waves.join(', ')};
    color: ${colours.white}; text-align: center; white-space: pre-wrap; overflow-wrap: break-word; ${text('small')}
  }
  .welcome * { box-sizing: border-box; margin: 0 }
  .welcome svg { display: block; flex: none }
  .welcome header { flex: none; justify-content: center; height: ${CONTROL_HEIGHT + SPACE.s}px; ${text('heading', 900)} }
  .welcome header svg { height: 36px; rotate: 22deg }
  .welcome main { flex: 1; display: flex; flex-direction: column; overflow: hidden auto }
  .welcome .column { flex: none; align-self: center; width: 100%; max-width: ${COLUMN_WIDTH}px; padding: 0 ${SPACE.gutter}px }
  .welcome .stack { display: flex; flex-direction: column; gap: ${SPACE.s}px }
  .welcome .row { display: flex; align-items: center; gap: ${SPACE.m}px }
  .welcome .content { flex-grow: 1; justify-content: space-around; gap: ${SPACE.l}px }
  .welcome .narrow { align-self: center; width: 100%; max-width: ${WELCOME.width}px; padding: 0; text-align: left }
  .welcome h1 { ${text('headline', 900)} }
  .welcome h1 + p { ${text('body')} }
  .welcome figure svg { height: ${WELCOME.bottleHeight}px; margin: 0 ${SPACE.xs}px; rotate: 14deg }
  .welcome .paper {
    flex: 1; gap: ${SPACE.xs}px; padding: ${SPACE.m}px; rotate: -2deg; color: ${colours.ink}; background: ${colours.paper};
    border: ${CARD_EDGE.borderWidth}px solid ${colours.paperEdge}; border-bottom-width: ${CARD_EDGE.borderBottomWidth}px; border-radius: ${CARD_EDGE.borderRadius}px
  }
  .welcome .label { color: ${colours.inkHint}; ${text('caption', 700)} }
  .welcome li { ${text('small', 700)} }
  .welcome li span {
    flex: none; display: grid; place-items: center; width: ${WELCOME.numberSize}px; height: ${WELCOME.numberSize}px;
    border-radius: 50%; color: ${colours.brand}; background: ${colours.white}; ${text('caption', 700)}
  }
  .welcome figure { margin-bottom: ${TOUCH_TARGET}px }
  .welcome footer.stack { gap: ${SPACE.m}px; padding-block: ${SPACE.s}px ${SPACE.l}px; ${text('caption')} }
  .welcome button {
    height: ${CONTROL_HEIGHT}px; border: 1px solid transparent; border-radius: ${CONTROL_HEIGHT / 2}px; cursor: pointer;
    color: ${colours.black}; background: ${colours.white}; ${text('body', 700)}
  }
  .welcome button + button { color: ${colours.white}; background: ${colours.black} }
  .welcome button[aria-busy=true] { opacity: 0.6; cursor: progress }`.replace(/\s+/g, ' ');
}
