import type { OwnProfile } from '@bottle/protocol/profile';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmWindow } from '../../components/confirm-window';
import { ErrorText } from '../../components/error-text';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toast';
import { HelpWindow } from './help-window';
import { PhotoField } from './photo-field';
import { BioField, LinkFields, NameField } from './profile-fields';
import { usePhoto } from './use-photo';
import { PROFILE_FIELDS, useProfileForm } from './use-profile-form';
import { WithProfile } from './with-profile';

export function EditProfileScreen(): ReactElement {
  return (
    <WithProfile header={<Header />}>{(profile) => <EditForm profile={profile} />}</WithProfile>
  );
}

function Header(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return <TopBar title={t('edit.title')} onBack={() => navigation.goBack()} />;
}

function EditForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useProfileForm(profile);
  const photo = usePhoto(profile);
  // The photo and the words are two calls, and the second may fail alone.
  const [photoSent, setPhotoSent] = useState(false);
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove((form.changed || photo.chosen !== null) && !saved, ({ data }) =>
    setLeaving(data.action),
  );
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  async function save(): Promise<void> {
    if (!form.check(PROFILE_FIELDS)) return;
    const outcome = photo.chosen && (await photo.save(photo.chosen));
    if (outcome === 'failed') return;
    if (outcome) setPhotoSent(true);
    const words = form.changed ? await form.save(PROFILE_FIELDS) : { help: false };
    if (!words) return;
    const plainly = photo.refused ? 'edit.savedWithOldPhoto' : 'edit.saved';
    dispatch(toastShown(t(outcome === 'in_review' ? 'edit.savedInReview' : plainly)));
    // Someone who may need help stays, to read where to get it.
    setSaved(!words.help);
  }

  // The field at fault may be scrolled out of view.
  const { firstName, bio, socialLinks } = form.errors;
  const faults = [!photo.refused && photo.error, firstName, bio, ...socialLinks];
  const summary = faults.some(Boolean)
    ? t('edit.notSaved')
    : (form.failure ?? (photo.refused ? t('edit.photoRefused') : null));

  return (
    <Screen
      header={<Header />}
      footer={
        <>
          <ErrorText centred error={summary} />
          <Button
            label={t('edit.save')}
            busy={form.busy || photo.busy}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Notice icon="eye-off" message={t('edit.hidden')} />
      <PhotoField profile={profile} photo={photo} onChoose={() => void photo.choose()} />
      <NameField form={form} />
      <BioField form={form} />
      {form.help && <HelpWindow onClose={form.closeHelp} />}
      <LinkFields form={form} />
      {leaving && (
        <ConfirmWindow
          danger
          title={t('edit.discardTitle')}
          message={t(photoSent ? 'edit.discardWords' : 'edit.discardMessage')}
          confirmLabel={t('edit.discard')}
          cancelLabel={t('edit.keep')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
