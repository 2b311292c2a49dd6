import type { OwnProfile } from '@bottle/protocol/profile';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { StepBar } from '../../components/step-bar';
import { StopJoiningLink } from '../../components/stop-joining-link';
import { useBackHandler } from '../../components/use-back-handler';
import { useDoubleTapGuard } from '../../components/use-double-tap-guard';
import {
  saveSetupProgress,
  useSetupProgressQuery,
  type SetupProgress,
} from '../../store/account/profile';
import { useAppDispatch } from '../../store/hooks';
import { SPACE } from '../../theme/measures';
import { HelpWindow } from './help-window';
import { PhotoField } from './photo-field';
import { BioField, LinkFields, NameField } from './profile-fields';
import { usePhoto } from './use-photo';
import { PROFILE_FIELDS, useProfileForm } from './use-profile-form';
import { WithProfile } from './with-profile';

// The photo is last because it completes the profile, which ends set-up.
const QUESTIONS = [...PROFILE_FIELDS, 'photo'] as const;
const FIELDS = { firstName: NameField, socialLinks: LinkFields, bio: BioField };

export function ProfileSetupScreen(): ReactElement | null {
  const { data: progress, isLoading } = useSetupProgressQuery();
  if (isLoading) return null;
  return (
    <WithProfile footer={<StopJoiningLink />}>
      {(profile) => <Setup profile={profile} progress={progress} />}
    </WithProfile>
  );
}

function Setup({
  profile,
  progress,
}: {
  profile: OwnProfile;
  progress?: SetupProgress;
}): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const form = useProfileForm(profile, progress?.typed);
  const photo = usePhoto(profile);
  const dispatch = useAppDispatch();
  const { justTapped, noteTap } = useDoubleTapGuard();
  const [index, setIndex] = useState(() => progress?.step ?? resumeAt(profile));
  const question = QUESTIONS[index];
  const back = (): void => setIndex(index - 1);
  useBackHandler(question !== undefined, back);
  useEffect(() => {
    if (index >= 0) void dispatch(saveSetupProgress({ step: index, typed: form.typed }));
  }, [dispatch, index, form.typed]);

  async function next(): Promise<void> {
    if (question === 'photo' || (question && !(await form.save([question])))) return;
    setIndex(index + 1);
  }

  // Each step has its button in the same place, where the second tap of a double tap would land.
  const footer = (
    <View style={[styles.footer, justTapped && styles.untouchable]}>
      <ErrorText centred error={form.failure} />
      {question !== 'photo' && (
        <Button
          label={t('common:continue')}
          busy={form.busy}
          onPress={() => {
            noteTap();
            void next();
          }}
        />
      )}
      {(!question || question === 'photo') && <StopJoiningLink />}
    </View>
  );

  if (!question) {
    return (
      <Screen footer={footer}>
        <EmptyState icon="check" title={t('verified.title')} message={t('verified.message')} />
      </Screen>
    );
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
      footer={footer}
    >
      {form.help && <HelpWindow onClose={form.closeHelp} />}
      <Question title={t(`${question}.question`)} message={t(`${question}.hint`)} />
      {Fields ? (
        <Fields form={form} autoFocus onSubmit={() => void next()} />
      ) : (
        <PhotoField profile={profile} photo={photo} onChoose={() => void choosePhoto()} />
      )}
    </Screen>
  );
}

/** Where to start on a device that has saved no progress. Step -1 says that the face check passed. */
function resumeAt(profile: OwnProfile): number {
  if (profile.firstName === '') return -1;
  if (profile.bio !== '' || profile.photoInReview) return QUESTIONS.indexOf('photo');
  return QUESTIONS.indexOf(profile.socialLinks.length > 0 ? 'bio' : 'socialLinks');
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.m },
  untouchable: { pointerEvents: 'none' },
});
