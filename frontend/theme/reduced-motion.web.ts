// Not Reanimated's hook, which would bring the whole library into the first screen.
const REDUCED = matchMedia('(prefers-reduced-motion: reduce)').matches;

export function useReducedMotion(): boolean {
  return REDUCED;
}
