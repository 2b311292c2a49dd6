import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColourName } from '../theme/colours';
import { PINNED_TEXT_SCALE } from '../theme/large-text';
import { CONTROL_HEIGHT, FORCED_OUTLINE, SPACE } from '../theme/measures';
import { themedStyles, useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_COLOURS = {
  brand: 'white',
  white: 'black',
  black: 'white',
  outline: 'text',
  danger: 'white',
} as const satisfies Record<string, ColourName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `brand` on plain ground; `white` and `black` on the sea. */
  variant?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  icon,
  busy = false,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const colour = LABEL_COLOURS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[styles.pill, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} colour={colour} />}
          <Text
            bold
            centred
            colour={colour}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  pill: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.gutter - FORCED_OUTLINE.borderWidth,
    paddingVertical: SPACE.s,
    borderRadius: CONTROL_HEIGHT / 2,
    ...FORCED_OUTLINE,
  },
  label: { flexShrink: 1 },
  brand: { backgroundColor: colours.brand },
  white: { backgroundColor: colours.white },
  black: { backgroundColor: colours.black },
  outline: { borderColor: colours.hint },
  danger: { backgroundColor: colours.dangerFill },
}));
