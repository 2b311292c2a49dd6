const eyes = (left: number, right: number, y: number): string =>
  [left, right].map((x) => `<circle cx="${x}" cy="${y}" r="2.4" fill="#16181d"/>`).join('');
const smile = (x: number, y: number): string =>
  `<path d="M${x - 4} ${y}q4 4 8 0" fill="none" stroke="#16181d" stroke-width="1.8"/>`;

/** Sea creatures on a 100 by 100 canvas, so that no sample can be taken for a person. */
const DRAWINGS = {
  Whale: `<rect width="100" height="100" fill="#cfe4ff"/>
    <path d="M14 58c0-16 13-24 28-24 18 0 24 14 30 20 3-2 4-6 3-10-4-1-6-5-6-9 4 0 8 1 10 4 2-3 6-4 9-4 0 5-2 8-6 9 3 19-14 32-38 32-18 0-30-6-30-18z" fill="#0057ff"/>
    <path d="M38 29v-7m0 1q-3-6-8-3m8 3q3-6 8-3" fill="none" stroke="#0057ff" stroke-width="2.5"/>
    <circle cx="30" cy="54" r="2.6" fill="#fff"/>
    <path d="M17 63q10 5 21 0" fill="none" stroke="#fff" stroke-width="1.8"/>`,
  Starfish: `<rect width="100" height="100" fill="#fff0c9"/>
    <path d="M50 21l9 20 22 3-16 15 4 21-19-10-19 10 4-21-16-15 22-3z" fill="#ff8a4c" stroke="#ff8a4c" stroke-width="9"/>
    ${eyes(43, 57, 50)}${smile(50, 57)}`,
  Crab: `<rect width="100" height="100" fill="#d6f5ee"/>
    <path d="M32 62l-13 4m16 2l-10 9m43-15l13 4m-16 2l10 9M34 52L24 40m42 12l10-12" stroke="#f0475b" stroke-width="4"/>
    <path d="M22 33l-2-10a10 10 0 1 0 10 4zm56 0l2-10a10 10 0 1 1-10 4z" fill="#f0475b"/>
    <ellipse cx="50" cy="59" rx="23" ry="16" fill="#f0475b"/>${eyes(42, 58, 55)}${smile(50, 62)}`,
  Jellyfish: `<rect width="100" height="100" fill="#ece2ff"/>
    <path d="M34 54q-5 8 0 14t0 14m11-28q-5 8 0 14t0 14m11-28q-5 8 0 14t0 14m11-28q-5 8 0 14t0 14" fill="none" stroke="#b794ff" stroke-width="4"/>
    <path d="M24 50a26 28 0 0 1 52 0q0 6-6 6H30q-6 0-6-6z" fill="#9b6bff"/>${eyes(41, 59, 41)}${smile(50, 46)}`,
  Sardine: `<rect width="100" height="100" fill="#ffe0e6"/>
    <path d="M14 50q26-28 58-4l14-11v30L72 54q-32 24-58-4z" fill="#19b3a6"/>
    <path d="M40 42q5 8 0 16m11-16q5 8 0 16" fill="none" stroke="#d6f5ee" stroke-width="2"/>${eyes(28, 28, 48)}`,
};

export type Creature = keyof typeof DRAWINGS;
export const CREATURES = Object.keys(DRAWINGS) as Creature[];

const rendered = new Map<Creature, Promise<Buffer>>();

/** A JPEG, like any member's photo. */
export function drawAvatar(creature: Creature): Promise<Buffer> {
  const picture = rendered.get(creature) ?? render(DRAWINGS[creature]);
  rendered.set(creature, picture);
  return picture;
}

async function render(drawing: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100"
    stroke-linecap="round" stroke-linejoin="round">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
