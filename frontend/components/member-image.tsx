import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { bearer } from '../api/http';
import { serverUrl } from '../api/server-url';
import { useAppSelector } from '../store/hooks';
import { themedStyles } from '../theme/theme';

interface MemberImageProps extends Pick<ImageProps, 'style'> {
  /** A path on the server, such as a card's `photoUrl`. */
  path: string;
  /** Empty for a picture that only decorates the name beside it. */
  label: string;
}

/** A picture fetched with the bearer token, and never written to the phone's disk. */
export function MemberImage({ path, label, style }: MemberImageProps): ReactElement {
  const styles = useStyles();
  const token = useAppSelector((state) => state.session.token);
  const source = useMemo(
    () => ({ uri: serverUrl(path), headers: token ? bearer(token) : undefined }),
    [path, token],
  );

  return (
    <Image
      source={source}
      accessible={label !== ''}
      accessibilityLabel={label}
      cachePolicy="none"
      style={[styles.image, style]}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({ image: { backgroundColor: colours.field } }));
