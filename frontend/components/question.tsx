import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/measures';
import { Text } from './text';

interface QuestionProps {
  title: string;
  message: string;
}

/** Heads a screen that asks one thing. */
export function Question({ title, message }: QuestionProps): ReactElement {
  return (
    <View style={styles.question}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text colour="hint">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: SPACE.s, marginBottom: SPACE.s } });
