/* eslint-disable @typescript-eslint/no-require-imports -- An import can't say when it runs. */

/** Those that take long to run, each after the ones that it needs. */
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
  // The field that needs it asks again.
  await import('@bottle/protocol/contact-details').catch(() => undefined);
}
