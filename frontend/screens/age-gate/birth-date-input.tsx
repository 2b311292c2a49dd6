import { EARLIEST_BIRTH_DATE } from '@bottle/protocol/limits';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card } from '../../components/card';
import { Row } from '../../components/row';
import { useTheme } from '../../theme/theme';
import { spellOut, toDate, toDay, type BirthDateInputProps } from './birth-date';

/** Where the wheels start. It counts as an answer only once the member picks it. */
const FIRST_SHOWN = '2000-01-01';

export function BirthDateInput({ value, today, onChange }: BirthDateInputProps): ReactElement {
  const { t, i18n } = useTranslation('signIn');
  const { scheme } = useTheme();
  // The wheels sit in the page on iOS. On Android they are a dialog, open while it is rendered.
  const inPage = Platform.OS === 'ios';
  const [dialogOpen, setDialogOpen] = useState(false);

  return (
    <>
      <Card rows>
        <Row
          icon="calendar"
          label={value ? spellOut(value, i18n.language) : t('age.pick')}
          onPress={inPage ? undefined : () => setDialogOpen(true)}
        />
      </Card>
      {(inPage || dialogOpen) && (
        <DateTimePicker
          aria-label={t('age.label')}
          mode="date"
          display="spinner"
          timeZoneName="UTC"
          locale={i18n.language}
          themeVariant={scheme}
          value={toDate(value ?? FIRST_SHOWN)}
          // Without a minimum, Android's wheels stop at 1970.
          minimumDate={toDate(EARLIEST_BIRTH_DATE)}
          maximumDate={toDate(today)}
          onDismiss={() => setDialogOpen(false)}
          onValueChange={(_, date) => {
            setDialogOpen(false);
            onChange(toDay(date));
          }}
        />
      )}
    </>
  );
}
