import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../theme/reduced-motion';
import type { Script } from './script';
import { Stage } from './stage';

interface SceneProps {
  script: Script;
  paper: ReactNode;
  /** Called at the end, at a tap, and at once under reduced motion. */
  onDone: () => void;
}

/** Plays a script over the whole window, with a haptic at its splash or its pop. */
export function Scene({ script, paper, onDone }: SceneProps): ReactElement | null {
  const { t } = useTranslation('ocean');
  const reducedMotion = useReducedMotion();
  const finish = useEffectEvent(onDone);
  const duration = reducedMotion ? 0 : script.duration;
  const impactAt = Math.min(duration, (script.splash ?? script.pop)?.at ?? 0);

  useEffect(() => {
    const timers = [
      setTimeout(() => void impactAsync(ImpactFeedbackStyle.Medium), impactAt),
      setTimeout(() => finish(), duration),
    ];
    return () => timers.forEach(clearTimeout);
  }, [duration, impactAt]);

  if (reducedMotion) return null;
  return (
    <Pressable
      role="button"
      aria-label={t('skip')}
      onPress={onDone}
      style={StyleSheet.absoluteFill}
    >
      <Stage script={script} paper={paper} />
    </Pressable>
  );
}
