import type { Pixels } from './measurements';

const BRIGHTEST_SHARE = 0.05;

/** Judges the light by the highlights: a mean would call dark skin or a dark wall underexposed. */
export function lightOf({ data, width, height }: Pixels): number {
  const lumas = new Uint8Array(width * height).map((_, pixel) => {
    const at = pixel * 3;
    return 0.299 * (data[at] ?? 0) + 0.587 * (data[at + 1] ?? 0) + 0.114 * (data[at + 2] ?? 0);
  });
  return lumas.sort()[Math.floor(lumas.length * (1 - BRIGHTEST_SHARE))] ?? 0;
}
