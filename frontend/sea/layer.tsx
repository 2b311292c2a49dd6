import { use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { cubicBezier, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { Paused } from './paused';
import { durationOf, keyframesOf, type Track } from './track';

export interface LayerProps {
  track: Track;
  loop?: boolean;
  style?: ViewStyle;
  children?: ReactNode;
}

/** A picture that follows a track, on the UI thread: no JavaScript runs between frames. */
export function Layer({ track, loop = false, style, children }: LayerProps): ReactElement {
  const still = use(Paused);
  const keyframes = useMemo(() => nativeKeyframes(track), [track]);

  return (
    <Animated.View
      style={[
        styles.layer,
        style,
        {
          animationName: keyframes,
          animationDuration: durationOf(track),
          animationIterationCount: loop ? 'infinite' : 1,
          animationFillMode: 'both',
          animationPlayState: still ? 'paused' : 'running',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

function nativeKeyframes(track: Track): CSSAnimationKeyframes {
  return Object.fromEntries(
    keyframesOf(track).map(({ offset, ease, opacity, x, y, turn, scaleX, scaleY }) => [
      `${(offset * 100).toFixed(3)}%`,
      {
        opacity,
        transform: [
          { translateX: x },
          { translateY: y },
          { rotate: `${turn}deg` },
          { scaleX },
          { scaleY },
        ],
        animationTimingFunction: typeof ease === 'string' ? ease : cubicBezier(...ease),
      },
    ]),
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
