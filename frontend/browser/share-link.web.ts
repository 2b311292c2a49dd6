import type { Sharing } from './share-link';

/** Many desktop and in-app browsers have no share sheet. There the link is copied. */
export async function shareLink(url: string, text: string): Promise<Sharing> {
  try {
    if (navigator.share) {
      await navigator.share({ url, text });
      return 'offered';
    }
    await navigator.clipboard.writeText(url);
    return 'copied';
  } catch (error) {
    // The member closed the sheet, or tapped again while it was opening.
    return ['AbortError', 'InvalidStateError'].includes((error as Error).name)
      ? 'offered'
      : 'failed';
  }
}
