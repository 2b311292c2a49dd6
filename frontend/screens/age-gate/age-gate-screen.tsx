import { ADULT_AGE } from '@bottle/protocol/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmWindow } from '../../components/confirm-window';
import { ErrorText } from '../../components/error-text';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { StopJoiningLink } from '../../components/stop-joining-link';
import { TopBar } from '../../components/top-bar';
import { useServerClock } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { useSaveBirthDateMutation } from '../../store/account/sign-in';
import { isPossibleBirthDate, looksUnderage, spellOut, toDay, type Day } from './birth-date';
import { BirthDateInput } from './birth-date-input';

export function AgeGateScreen(): ReactElement {
  const { t, i18n } = useTranslation(['signIn', 'common']);
  const today = toDay(new Date(useServerClock().now()));
  const [save, saving] = useSaveBirthDateMutation();
  const [day, setDay] = useState<Day | null>(null);
  const [submitted, setSubmitted] = useState(false);

  const problem = day === null ? 'missing' : !isPossibleBirthDate(day, today) && 'impossible';
  const submit = () => setSubmitted(true);

  return (
    <Screen
      header={<TopBar />}
      footer={
        <>
          <Button label={t('common:continue')} onPress={submit} />
          <StopJoiningLink />
        </>
      }
    >
      <Question title={t('age.title')} message={t('age.message', { age: ADULT_AGE })} />
      <BirthDateInput
        value={day}
        today={today}
        onSubmit={submit}
        onChange={(next) => {
          setDay(next);
          setSubmitted(false);
        }}
      />
      {submitted && problem && <ErrorText error={t(`age.${problem}`)} />}
      {submitted && !problem && day && (
        <ConfirmWindow
          title={t('age.confirm.title', { date: spellOut(day, i18n.language) })}
          message={t('age.confirm.message', { age: ADULT_AGE })}
          confirmLabel={t('age.confirm.yes')}
          cancelLabel={t('age.confirm.no')}
          busy={saving.isLoading}
          error={failureOf(saving.error)}
          onConfirm={() => void save({ birthDate: day, underage: looksUnderage(day, today) })}
          onClose={() => {
            setSubmitted(false);
            saving.reset();
          }}
        />
      )}
    </Screen>
  );
}
