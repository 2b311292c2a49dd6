import { BOTTLE } from '../bottle-art';
import { OWN_BOTTLE_ACROSS, type Point, type Seascape } from '../seascape';
import {
  arc,
  cut,
  GLIDE,
  rollAtMouth,
  rollOnPaper,
  SCROLL_AT_MOUTH,
  SETTLE,
  SPRING,
  type Frame,
  type Script,
} from './script';

/** Where an emptied bottle lies while its paper is read: under the paper's right corner. */
export function restingPlace({ scale }: Seascape, frame: Frame): Point & { scale: number } {
  return {
    x: frame.x + frame.width - 66 * scale,
    y: frame.y + frame.height + 48 * scale,
    scale: 0.5 * scale,
  };
}

export const RESTING_TURN = 74;

/** The paper rolls up, slips into the bottle, is corked, arcs out and splashes. */
export function throwScript(scape: Seascape, frame: Frame): Script {
  const scale = scape.scale * 1.05;
  const hand = { x: scape.width / 2, y: scape.height * 0.7 };
  const windUp = { x: hand.x + 34 * scale, y: hand.y + 22 * scale, turn: 28, scale };
  const water = {
    x: scape.width / 2 + OWN_BOTTLE_ACROSS * scape.spread,
    y: scape.swells[2].level - 14 * scape.scale,
  };
  const landing = { x: water.x, y: water.y - 26 * scale, turn: -520, scale: 0.34 * scale };

  return {
    duration: 1950,
    frame,
    paper: [{ at: 0 }, { at: 340, y: -frame.height, ease: GLIDE }],
    roll: [
      { at: 0, ...rollOnPaper(frame, 'bottom'), scaleY: 0.3 },
      { at: 340, ...rollOnPaper(frame, 'top'), ease: GLIDE },
      { at: 590, ...rollAtMouth(frame, hand, scale), ease: GLIDE },
      ...cut(600, 0),
    ],
    scroll: [
      { at: 0, ...SCROLL_AT_MOUTH, opacity: 0 },
      ...cut(590, 1),
      { at: 760, y: -4, ease: 'ease-in' },
      { at: 860, y: 0, scaleX: 1, ease: SPRING },
    ],
    cork: [
      { at: 700, x: 26, y: -64, turn: 40, opacity: 0 },
      { at: 790, x: 0, y: -40, turn: 0, opacity: 1, ease: 'ease-out' },
      { at: 860, y: 0, ease: 'ease-in' },
    ],
    bottle: [
      { at: 240, x: hand.x, y: hand.y + 150 * scale, turn: -14, scale, opacity: 0 },
      { at: 560, y: hand.y, turn: 0, opacity: 1, ease: SETTLE },
      { at: 855 },
      { at: 900, y: hand.y + 7, scaleY: 0.96, ease: 'ease-out' },
      { at: 1039, ...windUp, scaleY: 1, ease: 'ease-in-out' },
      ...arc(1040, 1520, windUp, landing, 310 * scape.scale),
      { at: 1590, x: water.x - 4, y: water.y - 6 * scale, turn: -535, scaleY: 0.3, opacity: 0 },
    ],
    splash: { ...water, at: 1500, scale: scape.scale },
  };
}

/** A bottle drifts in, its cork pops, and the paper comes out and unrolls. */
export function findScript(scape: Seascape, frame: Frame): Script {
  const rest = restingPlace(scape, frame);
  const scale = scape.scale * 1.05;
  const hand = { x: scape.width / 2, y: scape.height * 0.54 };
  const mouth = { x: hand.x, y: hand.y + (BOTTLE.mouth - BOTTLE.height / 2) * scale };
  const offshore = { x: hand.x - scape.spread - 50, y: scape.swells[2].level };

  return {
    duration: 1850,
    frame,
    bottle: [
      { at: 0, ...offshore, turn: 72, scale: scale * 0.45, opacity: 0 },
      { at: 90, x: offshore.x + 46, y: offshore.y + 16, turn: 64, opacity: 1 },
      { at: 560, ...hand, turn: -8, scale, ease: 'ease-out' },
      { at: 690, y: hand.y + 6, turn: 0, scaleY: 0.95, ease: 'ease-in-out' },
      { at: 840, y: hand.y, scaleY: 1, ease: SPRING },
      { at: 1050 },
      { at: 1560, ...rest, turn: RESTING_TURN, ease: GLIDE },
    ],
    cork: [
      { at: 560 },
      { at: 689, y: -6, ease: 'ease-in' },
      ...arc(
        690,
        1120,
        { x: 0, y: -6, turn: 0, scale: 1 },
        { x: 104, y: -70, turn: 400, scale: 1 },
        96,
      ),
      { at: 1200, x: 120, y: -10, turn: 470, opacity: 0 },
    ],
    scroll: [
      { at: 740 },
      { at: 800, y: -10, scaleX: SCROLL_AT_MOUTH.scaleX },
      { at: 1020, ...SCROLL_AT_MOUTH, ease: 'ease-out' },
      ...cut(1030, 0),
    ],
    roll: [
      { at: 0, ...rollAtMouth(frame, hand, scale), opacity: 0 },
      ...cut(1020, 1),
      { at: 1330, ...rollOnPaper(frame, 'top'), ease: GLIDE },
      { at: 1760, ...rollOnPaper(frame, 'bottom'), scaleY: 0.3, ease: GLIDE },
      { at: 1830, scaleY: 0, opacity: 0 },
    ],
    paper: [
      { at: 1330, y: -frame.height },
      { at: 1760, y: 0, ease: GLIDE },
    ],
    pop: { ...mouth, at: 690, scale },
  };
}

/** The paper goes back into its bottle, which is flicked out to sea. */
export function throwBackScript(scape: Seascape, frame: Frame): Script {
  const rest = restingPlace(scape, frame);
  const scale = scape.scale * 0.72;
  const hand = { x: scape.width / 2 + 40, y: scape.height * 0.6 };
  const water = { x: scape.width / 2 - 70, y: scape.swells[1].level + 40 * scape.scale };
  const landing = { x: water.x, y: water.y - 20 * scale, turn: -190, scale: 0.4 * scale };

  return {
    duration: 1350,
    frame,
    paper: [{ at: 0 }, { at: 220, y: -frame.height, ease: GLIDE }],
    roll: [
      { at: 0, ...rollOnPaper(frame, 'bottom'), scaleY: 0.3 },
      { at: 220, ...rollOnPaper(frame, 'top'), ease: GLIDE },
      { at: 420, ...rollAtMouth(frame, hand, scale), ease: GLIDE },
      ...cut(430, 0),
    ],
    scroll: [
      { at: 0, ...SCROLL_AT_MOUTH, opacity: 0 },
      ...cut(420, 1),
      { at: 520, y: -4, ease: 'ease-in' },
      { at: 580, y: 0, scaleX: 1 },
    ],
    cork: [
      { at: 490, y: -36, opacity: 0 },
      { at: 570, y: 0, opacity: 1, ease: 'ease-in' },
    ],
    bottle: [
      { at: 0, ...rest, turn: RESTING_TURN },
      { at: 400, ...hand, turn: 0, scale, ease: GLIDE },
      ...arc(580, 920, { ...hand, turn: 0, scale }, landing, 170 * scape.scale),
      { at: 990, x: water.x - 4, y: water.y - 6 * scale, scaleY: 0.3, opacity: 0 },
    ],
    splash: { ...water, at: 900, scale: scape.scale * 0.75 },
  };
}
