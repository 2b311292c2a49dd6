import { useEffect, useRef } from 'react';
import { discard } from './discard';

/** Returns a function that marks pictures to delete on unmount, or deletes them at once after it. */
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
