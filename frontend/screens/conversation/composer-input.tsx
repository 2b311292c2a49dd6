import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface ComposerInputProps extends TextInputProps {
  ref: Ref<TextInput>;
  onSend: () => void;
}

/** On a phone Return starts a new line, and only the button sends. */
export function ComposerInput({ onSend: _onSend, ...props }: ComposerInputProps): ReactElement {
  return <TextInput multiline {...props} />;
}
