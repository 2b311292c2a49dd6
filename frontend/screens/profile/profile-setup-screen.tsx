import type { OwnProfile } from '@bottle/protocol/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { StepBar } from '../../components/step-bar';
import { StopJoiningLink } from '../../components/stop-joining-link';
import { useBackHandler } from '../../components/use-back-handler';
import { useSaveSetupStepMutation, useSetupStepQuery } from '../../store/account/profile';
import { PhotoField } from './photo-field';
import { BioField, LinkFields, NameField } from './profile-fields';
import { usePhoto } from './use-photo';
import { PROFILE_FIELDS, useProfileForm } from './use-profile-form';
import { WithProfile } from './with-profile';

// The photo is last because it completes the profile, which ends set-up.
const QUESTIONS = [...PROFILE_FIELDS, 'photo'] as const;
const FIELDS = { firstName: NameField, socialLinks: LinkFields, bio: BioField };

export function ProfileSetupScreen(): ReactElement | null {
  const { data: reached, isLoading } = useSetupStepQuery();
  if (isLoading) return null;
  return (
    <WithProfile footer={<StopJoiningLink />}>
      {(profile) => <Setup profile={profile} reached={reached ?? -1} />}
    </WithProfile>
  );
}

function Setup({ profile, reached }: { profile: OwnProfile; reached: number }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const form = useProfileForm(profile);
  const photo = usePhoto(profile);
  const [saveStep] = useSaveSetupStepMutation();
  const [index, setIndex] = useState(() => Math.max(reached, resumeAt(profile)));
  const question = QUESTIONS[index];
  const back = (): void => setIndex(index - 1);
  useBackHandler(question !== undefined, back);

  if (!question) {
    return (
      <Screen
        footer={
          <>
            <Button label={t('common:continue')} onPress={() => setIndex(0)} />
            <StopJoiningLink />
          </>
        }
      >
        <EmptyState icon="check" title={t('verified.title')} message={t('verified.message')} />
      </Screen>
    );
  }

  async function next(): Promise<void> {
    if (!question || question === 'photo' || !(await form.save([question]))) return;
    await saveStep(index + 1);
    setIndex(index + 1);
  }

  async function choosePhoto(): Promise<void> {
    const uri = await photo.choose();
    if (uri) await photo.save(uri);
  }

  const Fields = question === 'photo' ? null : FIELDS[question];
  return (
    <Screen
      key={question}
      header={<StepBar step={index + 1} count={QUESTIONS.length} onBack={back} />}
      footer={
        Fields ? (
          <>
            <ErrorText centred error={form.failure} />
            <Button label={t('common:continue')} busy={form.busy} onPress={() => void next()} />
          </>
        ) : (
          <StopJoiningLink />
        )
      }
    >
      <Question title={t(`${question}.question`)} message={t(`${question}.hint`)} />
      {Fields ? (
        <Fields form={form} autoFocus onSubmit={() => void next()} />
      ) : (
        <PhotoField profile={profile} photo={photo} onChoose={() => void choosePhoto()} />
      )}
    </Screen>
  );
}

/** Each answer is saved as it is given. Before the first comes the news that the face check passed. */
function resumeAt(profile: OwnProfile): number {
  if (profile.firstName === '') return -1;
  if (profile.bio !== '' || profile.photoInReview) return QUESTIONS.indexOf('photo');
  return QUESTIONS.indexOf(profile.socialLinks.length > 0 ? 'bio' : 'socialLinks');
}
