import type { ContactDetail, EarlierLine } from '@bottle/protocol/content';
import { useEffect, useMemo, useState } from 'react';

type Detector = (text: string, earlier?: readonly EarlierLine[]) => ContactDetail | null;

let loaded: Detector | undefined;

/** A text's contact detail and its place. The detector is heavy, so the web fetches it late. */
export function useContactDetector(
  text: string,
  earlier?: readonly EarlierLine[],
): ContactDetail | null {
  const [detect, setDetect] = useState(() => loaded);

  useEffect(() => {
    if (detect) return;
    import('@bottle/protocol/contact-details').then(
      ({ locateContactDetails }) => {
        loaded = locateContactDetails;
        setDetect(() => locateContactDetails);
      },
      // Without it nothing slips through: the server refuses the same texts, at no cost.
      () => undefined,
    );
  }, [detect]);

  return useMemo(() => detect?.(text, earlier) ?? null, [detect, text, earlier]);
}
