import type { ReactElement } from 'react';

export interface ReportWindowProps {
  target: { conversationId: string } | { bottleId: string };
  onClose: () => void;
  onReported: () => void;
}

export function ReportWindow(_props: ReportWindowProps): ReactElement | null {
  return null;
}
