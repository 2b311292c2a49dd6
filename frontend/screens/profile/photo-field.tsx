import type { OwnProfile } from '@bottle/protocol/profile';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Icon } from '../../components/icon';
import { MemberImage } from '../../components/member-image';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import type { Photo } from './use-photo';

interface PhotoFieldProps {
  profile: OwnProfile;
  photo: Photo;
  onChoose: () => void;
}

const SIDE = 140;

export function PhotoField({ profile, photo, onChoose }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();

  return (
    <View style={styles.field}>
      {photo.chosen ? (
        <Image
          source={photo.chosen}
          accessible
          accessibilityLabel={t('photo.unsaved')}
          cachePolicy="none"
          style={styles.photo}
        />
      ) : profile.photoUrl ? (
        <MemberImage path={profile.photoUrl} label={t('photo.label')} style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.empty]}>
          <Icon name="user" size={64} colour="accent" />
        </View>
      )}
      <ErrorText centred error={photo.error} />
      {profile.photoUrl && !photo.chosen && (photo.refused || profile.photoInReview) && (
        <Text variant="small" centred>
          {t('photo.kept')}
        </Text>
      )}
      {profile.photoInReview && <Notice icon="clock" message={t('photo.inReview')} />}
      <Button
        variant={profile.photoUrl ? 'outline' : 'brand'}
        icon="image"
        label={t(profile.photoUrl ? 'photo.change' : 'photo.choose')}
        busy={photo.busy}
        onPress={onChoose}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: { gap: SPACE.l },
  photo: { alignSelf: 'center', width: SIDE, height: SIDE, borderRadius: RADIUS },
  empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.tint },
}));
