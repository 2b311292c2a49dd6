import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { AccessibilityInfo, type NativeScrollEvent } from 'react-native';
import type { TimelineRow } from '../../chat/timeline';

export interface Scroller {
  scrollToEnd: () => void;
}

export interface MessageScrollerProps {
  ref: Ref<Scroller>;
  label: string;
  /** Oldest first. The list rests at its end, and follows it unless the member has scrolled up. */
  rows: TimelineRow[];
  /** The list stops following its end where that would push this row out of view. -1 for none. */
  firstUnreadRow: number;
  renderRow: (row: TimelineRow) => ReactElement;
  header: ReactElement;
  onNearTop: () => void;
  /** Gets the index of the lowest row on screen. */
  onLowestRow: (index: number) => void;
  onScrolledUp: (scrolledUp: boolean) => void;
}

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** A row counts when all of it shows, or enough of it to fill this share of the list. */
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 5 };

export function MessageScroller({
  ref,
  label,
  rows,
  firstUnreadRow,
  renderRow,
  header,
  onNearTop,
  onLowestRow,
  onScrolledUp,
}: MessageScrollerProps): ReactElement {
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const theirs = rows.findLast((row) => row.kind === 'message' && !row.mine);
  const announced = useRef(theirs?.key);

  const [scrolledUp, setScrolledUp] = useState(false);
  const [lowestViewable, setLowestViewable] = useState(-1);

  const lastKey = rows.at(-1)?.key;
  const [placedFor, setPlacedFor] = useState<string>();
  const [loaded, setLoaded] = useState(false);
  const severalUnread = firstUnreadRow >= 0 && firstUnreadRow < rows.length - 1;
  const placing = severalUnread && placedFor !== lastKey && !scrolledUp;
  if (!placing && placedFor !== lastKey) setPlacedFor(lastKey);

  useEffect(() => {
    const view = list.current;
    if (!placing || !loaded || !view) return;
    void view.scrollToIndex({ index: firstUnreadRow, animated: false }).then(() => {
      const unreadHeight =
        view.getChildContainerDimensions().height - (view.getLayout(firstUnreadRow)?.y ?? 0);
      setScrolledUp(unreadHeight > view.getWindowSize().height);
      setPlacedFor(lastKey);
    });
  }, [firstUnreadRow, lastKey, loaded, placing]);

  // FlashList guesses its offset until it is first scrolled, which a short list never is.
  const lowestRow = placing ? -1 : scrolledUp ? lowestViewable : rows.length - 1;
  useEffect(() => onLowestRow(lowestRow), [lowestRow, onLowestRow]);
  useEffect(() => onScrolledUp(scrolledUp), [onScrolledUp, scrolledUp]);

  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToEnd() }));

  useEffect(() => {
    if (theirs?.kind !== 'message' || theirs.key === announced.current) return;
    announced.current = theirs.key;
    AccessibilityInfo.announceForAccessibility(theirs.text);
  }, [theirs]);

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setScrolledUp(fromEnd > layoutMeasurement.height * FOLLOW_THE_END.autoscrollToBottomThreshold);
  }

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
      onLoad={() => setLoaded(true)}
      onStartReached={onNearTop}
      onStartReachedThreshold={1}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      viewabilityConfig={ON_SCREEN}
      onViewableItemsChanged={({ viewableItems }) =>
        setLowestViewable(Math.max(-1, ...viewableItems.map(({ index }) => index ?? -1)))
      }
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
