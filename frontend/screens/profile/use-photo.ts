import { PHOTO_SIDE } from '@bottle/protocol/picture-sizes';
import type { MismatchCause, OwnProfile } from '@bottle/protocol/profile';
import type { PictureCause } from '@bottle/protocol/verification';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/failure';
import { shrink } from '../../pictures/shrink';
import { useTemporaryFiles } from '../../pictures/use-temporary-files';
import { useSavePhotoMutation } from '../../store/account/profile';
import { failureOf } from '../../store/server';

type PhotoProblem = Exclude<PictureCause | MismatchCause, 'in_review'>;

export interface Photo {
  /** A picture on this device that isn't saved yet. */
  chosen: string | null;
  busy: boolean;
  error: string | Failure | null;
  /** The last picture was turned down, so the saved photo, if any, is the one that stands. */
  refused: boolean;
  /** Opens the picker. Null when nothing was picked. */
  choose: () => Promise<string | null>;
  save: (uri: string) => Promise<'saved' | 'in_review' | 'failed'>;
}

export function usePhoto({ photoUrl }: OwnProfile): Photo {
  const { t } = useTranslation('profile');
  const [savePhoto, saving] = useSavePhotoMutation();
  const [chosen, setChosen] = useState<string | null>(null);
  const [picker, setPicker] = useState<'idle' | 'reading' | 'failed'>('idle');
  const discardLater = useTemporaryFiles();

  function describe(failure: Failure | null): Photo['error'] {
    if (picker === 'failed') return t('photo.problems.not_a_picture');
    if (!failure || failure.cause === 'in_review') return null;
    if (failure.rule) return t('photo.problems.nudity');
    return failure.cause ? t(`photo.problems.${failure.cause as PhotoProblem}`) : failure;
  }

  const error = describe(failureOf(saving.error));
  return {
    chosen,
    busy: picker === 'reading' || saving.isLoading,
    error,
    refused: error !== null && chosen === null,
    async choose() {
      const picked = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(() => null);
      const original = picked?.assets?.[0];
      if (!picked) setPicker('failed');
      if (!original) return null;

      saving.reset();
      setPicker('reading');
      // What this device can't read goes as it is, and the server names the cause.
      const uri = await shrink(original, PHOTO_SIDE).catch(() => original.uri);
      discardLater(original.uri, uri);
      setChosen(uri);
      setPicker('idle');
      return uri;
    },
    async save(uri) {
      setPicker('idle');
      const failure = failureOf((await savePhoto({ uri, replaces: photoUrl })).error);
      // Only a picture that wasn't itself at fault is worth sending again.
      if (!failure || failure.cause || failure.rule) setChosen(null);
      if (!failure) return 'saved';
      return failure.cause === 'in_review' ? 'in_review' : 'failed';
    },
  };
}
