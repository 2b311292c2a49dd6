import type { ReactElement } from 'react';

export function WarningWindow(): ReactElement | null {
  return null;
}
