import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/field';
import { SPACE } from '../../theme/measures';
import type { BirthDateInputProps } from './birth-date';

const PARTS = [
  { name: 'day', digits: 2 },
  { name: 'month', digits: 2 },
  { name: 'year', digits: 4 },
] as const;

/** Three fields, since typing a known date beats paging through a browser's calendar. */
export function BirthDateInput({ onChange, onSubmit }: BirthDateInputProps): ReactElement {
  const { t } = useTranslation('signIn');
  const [typed, setTyped] = useState({ day: '', month: '', year: '' });

  function update(next: typeof typed): void {
    const { day, month, year } = next;
    setTyped(next);
    const whole = day !== '' && month !== '' && year.length === 4;
    onChange(whole ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : null);
  }

  return (
    <View role="group" aria-label={t('age.label')} style={styles.parts}>
      {PARTS.map(({ name, digits }) => (
        <View key={name} style={styles.part}>
          <Field
            label={t(`age.${name}.label`)}
            placeholder={t(`age.${name}.placeholder`)}
            value={typed[name]}
            autoFocus={name === 'day'}
            inputMode="numeric"
            onChangeText={(text) =>
              update({ ...typed, [name]: text.replace(/\D/g, '').slice(0, digits) })
            }
            onSubmitEditing={onSubmit}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: SPACE.m },
  part: { flex: 1 },
});
