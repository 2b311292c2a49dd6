import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { bearer } from '../api/http';
import { serverUrl } from '../api/server-url';
import { retryDelay } from '../chat/backoff';
import { useAppSelector } from '../store/hooks';
import { SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';

interface MemberImageProps {
  /** A path on the server, such as a card's `photoUrl`. */
  path: string;
  /** Empty for a picture that only decorates the name beside it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** The server may not serve it yet. A refusal is then no failure, and is retried once this ends. */
  early?: boolean;
  /** For a picture too small to say so in words. */
  onFailedChange?: (failed: boolean) => void;
}

const ROOM_FOR_WORDS = 120;

/** A picture fetched with the bearer token, and never written to the phone's disk. */
export function MemberImage(props: MemberImageProps): ReactElement {
  // Given another path, as in a recycled row, expo-image shows the old picture until the new is in.
  return <OneImage key={props.path} {...props} />;
}

function OneImage({
  path,
  label,
  style,
  early = false,
  onFailedChange,
}: MemberImageProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const token = useAppSelector((state) => state.session.token);
  const [loaded, setLoaded] = useState(false);
  const [failures, setFailures] = useState(0);
  const [retries, setRetries] = useState(0);
  const [freeTries] = useState(Number(early));
  const failed = failures > freeTries && !loaded;
  const source = useMemo(
    () => ({ uri: serverUrl(path), headers: token ? bearer(token) : undefined }),
    [path, token],
  );

  useEffect(() => {
    if (failures === 0 || early) return;
    const timer = setTimeout(() => setRetries(failures), failed ? retryDelay(failures) : 0);
    return () => clearTimeout(timer);
  }, [early, failed, failures]);

  useEffect(() => {
    if (!failed) return;
    onFailedChange?.(true);
    return () => onFailedChange?.(false);
  }, [failed, onFailedChange]);

  return (
    <View style={[styles.frame, style]}>
      {failed ? (
        <View accessible role="img" aria-label={t('card.photoFailed')} style={styles.failure}>
          <Icon name="cloud-off" colour="hint" />
          {Number(StyleSheet.flatten(style)?.width) >= ROOM_FOR_WORDS && (
            <Text variant="caption" colour="hint" centred>
              {t('card.photoFailed')}
            </Text>
          )}
        </View>
      ) : (
        !loaded && <Icon name="user" colour="hint" />
      )}
      <Image
        key={retries}
        source={source}
        accessible={label !== '' && !failed}
        accessibilityLabel={label}
        cachePolicy="none"
        onLoad={() => setLoaded(true)}
        onError={() => setFailures(retries + 1)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.field,
  },
  failure: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.s },
}));
