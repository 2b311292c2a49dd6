/* eslint-disable @typescript-eslint/no-require-imports -- An import can't say when it runs. */

/** The libraries that are slow to start, each listed after those that it depends on. */
const LIBRARIES = [
  () => require('react-native-reanimated').default.View,
  () => require('react-native-gesture-handler').GestureDetector,
  () => require('@gorhom/bottom-sheet').default,
  () => new Intl.DateTimeFormat(),
];

const afterNextFrame = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * On the web a module runs when it is first used, which would be on a tap. This uses each one
 * beforehand, one to a frame so that taps get their turn.
 */
export async function warmUp(screens: object): Promise<void> {
  const screenModules = Object.keys(screens).map((name) => () => Reflect.get(screens, name));
  for (const run of [...LIBRARIES, ...screenModules]) {
    await afterNextFrame();
    run();
  }
  // If this fails, the first text field that needs it imports it again.
  await import('@bottle/protocol/contact-details').catch(() => undefined);
}
