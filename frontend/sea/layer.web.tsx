import { use, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayerProps } from './layer';
import { Paused } from './paused';
import { durationOf, keyframesOf, type Track } from './track';

/**
 * The browser's own animations, which run on its compositor. Reanimated would weigh on the first
 * screen, and restyle the whole page for each set of keyframes that it adds.
 */
export function Layer({ track, loop = false, style, children }: LayerProps): ReactElement {
  const still = use(Paused);
  const element = useRef<View & Element>(null);
  const animation = useRef<Animation>(null);

  // A new track takes over from the old one at the same moment of the animation.
  useLayoutEffect(() => {
    animation.current ??= new Animation();
    animation.current.effect = new KeyframeEffect(element.current, webKeyframes(track), {
      duration: durationOf(track),
      iterations: loop ? Infinity : 1,
      fill: 'both',
    });
  }, [track, loop]);

  useLayoutEffect(() => animation.current?.[still ? 'pause' : 'play'](), [still]);
  useLayoutEffect(() => () => animation.current?.cancel(), []);

  return (
    <View ref={element} style={[styles.layer, style]}>
      {children}
    </View>
  );
}

function webKeyframes(track: Track): Keyframe[] {
  return keyframesOf(track).map(({ offset, ease, opacity, x, y, turn, scaleX, scaleY }) => ({
    offset,
    opacity,
    transform: `translate(${x}px, ${y}px) rotate(${turn}deg) scale(${scaleX}, ${scaleY})`,
    easing: typeof ease === 'string' ? ease : `cubic-bezier(${ease.join()})`,
  }));
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
