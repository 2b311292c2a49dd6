import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { TimelineRow } from '../../chat/timeline';

export interface MessageScrollerProps {
  label: string;
  /** Oldest first. The list rests at its end, and follows it unless the member has scrolled up. */
  rows: TimelineRow[];
  renderRow: (row: TimelineRow) => ReactElement;
  header: ReactElement;
  /** The key of the member's newest unsent message. A new one brings the end into view. */
  justWritten: string | undefined;
  onNearTop: () => void;
}

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageScroller({
  label,
  rows,
  renderRow,
  header,
  justWritten,
  onNearTop,
}: MessageScrollerProps): ReactElement {
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const theirs = rows.findLast((row) => row.kind === 'message' && !row.mine);
  const announced = useRef(theirs?.key);

  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd();
  }, [justWritten]);

  useEffect(() => {
    if (theirs?.kind !== 'message' || theirs.key === announced.current) return;
    announced.current = theirs.key;
    AccessibilityInfo.announceForAccessibility(theirs.text);
  }, [theirs]);

  return (
    <FlashList
      ref={list}
      aria-label={label}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      onStartReached={onNearTop}
      onStartReachedThreshold={1}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
