import type { ReactElement } from 'react';
import { TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import type { ComposerInputProps } from './composer-input';

/** Safari ends a composition before its Enter arrives, and marks that key with this code alone. */
const INPUT_METHOD_KEY = 229;

const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

/** Enter sends, Shift and Enter starts a new line, and an input method keeps its own Enter. */
export function ComposerInput({ onSend, style, ...props }: ComposerInputProps): ReactElement {
  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      multiline
      numberOfLines={1}
      enterKeyHint="send"
      onKeyPress={onKeyPress}
      style={[style, GROWS_WITH_TEXT]}
      {...props}
    />
  );
}
