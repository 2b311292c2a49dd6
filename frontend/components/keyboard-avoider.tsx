import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** A view that gives up the room that the keyboard takes. */
export function KeyboardAvoider(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}
