import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const TICKED_ROLES: PressableProps['role'][] = ['switch', 'checkbox', 'radio'];

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  style,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactElement {
  // On the web a Pressable answers the space bar only when it is a button.
  const keys = TICKED_ROLES.includes(role) && {
    onKeyDown: (event: { key: string; preventDefault: () => void }) => {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
