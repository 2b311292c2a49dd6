import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { Failure } from '../errors/failure';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../theme/measures';
import { themedStyles, useTheme } from '../theme/theme';
import { TYPE } from '../theme/typography';
import { ErrorText } from './error-text';
import { Text } from './text';

interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | Failure | null;
  /** The length comes from `checkText`, so that it counts as the server does. */
  counter?: { length: number; max: number };
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, counter, style, ...input }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { colours, scheme } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  // Inside a window, `value` arrives one render late, and a phone would undo the keystroke meanwhile.
  const [justTyped, setJustTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setJustTyped(undefined), [justTyped]);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" bold>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={hint}
        placeholderTextColor={colours.hint}
        keyboardAppearance={scheme}
        {...input}
        value={input.value === undefined ? undefined : (justTyped ?? input.value)}
        onChangeText={(text) => {
          setJustTyped(text);
          input.onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          focused && styles.focused,
          style,
        ]}
      />
      {Boolean(error || hint || counter) && (
        <View style={styles.notes}>
          <View style={styles.note}>
            <ErrorText error={error} />
            {!error && hint !== undefined && (
              <Text variant="small" colour="hint">
                {hint}
              </Text>
            )}
          </View>
          {counter && (
            <Text variant="small" colour={counter.length > counter.max ? 'danger' : 'hint'}>
              {t('counter', { length: counter.length, max: counter.max })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: { gap: 6 },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colours.text,
    backgroundColor: colours.field,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colours.field,
    // The border shows the focus, so the browser's own ring would double it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 100,
    paddingVertical: SPACE.m,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colours.danger },
  // Forced colours give every border one colour, and make this outline visible.
  focused: { borderColor: colours.accent, outlineWidth: 2, outlineColor: 'transparent' },
  notes: { flexDirection: 'row', gap: SPACE.m },
  note: { flex: 1 },
}));
