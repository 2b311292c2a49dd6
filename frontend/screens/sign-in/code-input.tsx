import { readCode } from '@bottle/protocol/credentials';
import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../components/text';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles, useTheme } from '../../theme/theme';

interface CodeInputProps {
  label: string;
  code: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

const PLACES = Array.from({ length: SIGN_IN_CODE.digits }, (_, place) => place);

/** Boxes drawn under one unseen input, so that pasting, autofill and screen readers all work. */
export function CodeInput({ label, code, invalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const caret = focused ? Math.min(code.length, PLACES.length - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {PLACES.map((place) => (
          <View
            key={place}
            style={[styles.box, invalid && styles.invalid, place === caret && styles.current]}
          >
            <Text variant="heading">{code[place]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        value={code}
        // No `maxLength`: it would cut a pasted code short before its spaces were dropped.
        onChangeText={(typed) => onChange(readCode(typed).slice(0, PLACES.length))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  boxes: { flexDirection: 'row', gap: SPACE.s },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colours.field,
    backgroundColor: colours.field,
  },
  invalid: { borderColor: colours.danger },
  // Forced colours give every border one colour, and make this outline visible.
  current: {
    borderColor: colours.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: 'transparent',
  },
  // iOS sends no touches to a view that is wholly transparent, and zooms in on a smaller font.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
