import type { ReactElement } from 'react';

/** On a phone, every module has already run by the time that the Ocean is drawn. */
export function WarmUp(): ReactElement | null {
  return null;
}
