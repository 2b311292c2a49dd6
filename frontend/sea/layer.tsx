import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { durationOf, keyframesOf, type Track } from './track';

/** True freezes every layer below it where it is. */
export const Stillness = createContext(false);

interface LayerProps {
  track: Track;
  loop?: boolean;
  style?: ViewStyle;
  children?: ReactNode;
}

/**
 * A picture that follows a track. Keyframes run on the browser's compositor and on a phone's UI
 * thread, so no JavaScript runs between frames.
 */
export function Layer({ track, loop = false, style, children }: LayerProps): ReactElement {
  const still = useContext(Stillness);
  const keyframes = useMemo(() => keyframesOf(track), [track]);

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

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
