import { useEffect, useRef } from 'react';
import { discard } from './discard';

/** Gives a function that has a picture discarded with the component, or at once if that is gone. */
export function useTemporaryFiles(): (...uris: string[]) => void {
  const files = useRef<string[] | null>(null);

  useEffect(() => {
    files.current = [];
    return () => {
      files.current?.forEach(discard);
      files.current = null;
    };
  }, []);

  return (...uris) => {
    if (files.current) files.current.push(...uris);
    else uris.forEach(discard);
  };
}
