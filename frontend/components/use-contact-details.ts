import type { ContactKind } from '@bottle/protocol/content';
import { useEffect, useMemo, useState } from 'react';

type Detector = (text: string) => ContactKind | null;

/** The contact detail that a text gives away. The detector is heavy, so the web fetches it late. */
export function useContactDetails(text: string): ContactKind | null {
  const [detect, setDetect] = useState<Detector>();

  useEffect(() => {
    import('@bottle/protocol/contact-details').then(
      ({ findContactDetails }) => setDetect(() => findContactDetails),
      // Without it nothing slips through: the server refuses the same texts, at no cost.
      () => undefined,
    );
  }, []);

  return useMemo(() => detect?.(text) ?? null, [detect, text]);
}
