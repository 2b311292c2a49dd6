import { PHOTO_SIDE } from '@bottle/protocol/picture-sizes';
import type { MismatchCause, OwnProfile } from '@bottle/protocol/profile';
import type { PictureCause } from '@bottle/protocol/verification';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Failure } from '../../api/failure';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Icon } from '../../components/icon';
import { MemberImage } from '../../components/member-image';
import { Notice } from '../../components/notice';
import { discard } from '../../pictures/discard';
import { shrink } from '../../pictures/shrink';
import { useRequest } from '../../store/hooks';
import { sendPhoto } from '../../store/profile';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

type PhotoProblem = Exclude<PictureCause | MismatchCause, 'in_review'>;

const SIDE = 140;

/** A chosen photo is checked and saved at once. */
export function PhotoField({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { run, failure, clearFailure } = useRequest(sendPhoto);
  const [busy, setBusy] = useState(false);
  const [pickerFailed, setPickerFailed] = useState(false);

  async function choose(): Promise<void> {
    const picked = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(() => null);
    clearFailure();
    setPickerFailed(!picked);
    const original = picked?.assets?.[0];
    if (!original) return;

    setBusy(true);
    // What this device can't read goes as it is, and the server names the cause.
    const uri = await shrink(original, PHOTO_SIDE).catch(() => original.uri);
    await run(uri);
    setBusy(false);
    [original.uri, uri].forEach(discard);
  }

  function describe({ cause, rule }: Failure): string | Failure | null {
    if (rule) return t('photo.problems.nudity');
    if (cause === 'in_review') return null;
    return cause ? t(`photo.problems.${cause as PhotoProblem}`) : failure;
  }

  return (
    <View style={styles.field}>
      {profile.photoUrl ? (
        <MemberImage path={profile.photoUrl} label={t('photo.label')} style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.empty]}>
          <Icon name="user" size={64} colour="accent" />
        </View>
      )}
      <ErrorText
        centred
        error={pickerFailed ? t('photo.problems.not_a_picture') : failure && describe(failure)}
      />
      {profile.photoInReview && <Notice icon="clock" message={t('photo.inReview')} />}
      <Button
        variant={profile.photoUrl ? 'outline' : 'brand'}
        icon="image"
        label={t(profile.photoUrl ? 'photo.change' : 'photo.choose')}
        busy={busy}
        onPress={() => void choose()}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: { gap: SPACE.l },
  photo: { alignSelf: 'center', width: SIDE, height: SIDE, borderRadius: RADIUS },
  empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.tint },
}));
