import { Share } from 'react-native';

/** `offered` covers a share sheet that was closed again, which not every system reports. */
export type Sharing = 'offered' | 'copied' | 'failed';

export function shareLink(url: string, text: string): Promise<Sharing> {
  // Android shares only the message, so the link goes inside it.
  return Share.share({ message: `${text} ${url}` }).then(
    () => 'offered',
    () => 'failed',
  );
}
