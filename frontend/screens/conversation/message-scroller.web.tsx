import {
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent, type ViewStyle } from 'react-native';
import { useScreenFocus } from '../../components/use-screen-focus';
import type { MessageScrollerProps } from './message-scroller';
import { elementOfRow, lastRowAbove, RowBlocks } from './row-blocks.web';

/** Else the browser holds the header still as an older page loads, and not the messages. */
const NO_ANCHOR = { overflowAnchor: 'none' } as ViewStyle;

/** In a flex column, the browser lays out every row again for each new one. */
const IN_FLOW = { display: 'block' } as unknown as ViewStyle;

/** So that typing, which resizes the input, never lays out or paints the rows again. */
const CONTAINED = { contain: 'strict' } as ViewStyle;

/** Enough to fill a phone. They are drawn first, and the rest straight after. */
const FIRST_ROWS = 16;

/** A row is on screen even if this much of its foot, where its time stands, is not. */
const FOOT = 28;

/**
 * Not a FlashList: its recycled rows are out of order in the document, which is the order that a
 * screen reader and the Tab key follow.
 */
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
  const scroller = useRef<ScrollView>(null);
  // A covered screen has no size, so it can be placed only once it is back.
  const inView = useScreenFocus();
  const [nearEnd, setNearEnd] = useState(true);
  const whole = useDeferredValue(true, false);
  const [settled, setSettled] = useState(false);

  useEffect(() => startTransition(() => setSettled(whole)), [whole]);

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));

  const [drawnAtOnce] = useState(
    Math.max(FIRST_ROWS, firstUnreadRow < 0 ? 0 : rows.length - firstUnreadRow),
  );
  const firstDrawn = whole ? 0 : Math.max(0, rows.length - drawnAtOnce);

  // Only when rows arrive: the member is free to scroll past what they haven't read.
  const keepUnreadInView = useEffectEvent(() => {
    const frame: HTMLElement | undefined = scroller.current?.getScrollableNode();
    const row = frame && elementOfRow(frame, firstUnreadRow);
    if (!frame || !row) return;
    const hidden = frame.getBoundingClientRect().top - row.getBoundingClientRect().top;
    if (hidden > 0) frame.scrollTop -= hidden;
  });
  useLayoutEffect(() => keepUnreadInView(), [rows, inView]);

  function findLowestRow(): void {
    const frame: HTMLElement | undefined = scroller.current?.getScrollableNode();
    if (!frame?.clientHeight) return;
    const lowest = lastRowAbove(frame, frame.getBoundingClientRect().bottom + FOOT);
    onLowestRow(lowest);
    onScrolledUp(lowest < rows.length - 1);
  }
  useEffect(findLowestRow);

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const fromEnd = -contentOffset.y;
    const fromTop = contentSize.height - layoutMeasurement.height - fromEnd;
    setNearEnd(fromEnd < layoutMeasurement.height);
    if (fromTop < layoutMeasurement.height) onNearTop();
    findLowestRow();
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={label}
      // Older messages are no news, and aren't to be read out as they are drawn.
      aria-live={nearEnd && settled ? 'polite' : 'off'}
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      onLayout={findLowestRow}
      style={[styles.fromTheEnd, CONTAINED]}
      contentContainerStyle={IN_FLOW}
    >
      <View style={NO_ANCHOR}>{firstDrawn === 0 && header}</View>
      <RowBlocks rows={rows} from={firstDrawn} renderRow={renderRow} />
    </ScrollView>
  );
}

// A reversed column scrolls from its end, at 0, upwards into negative offsets. So the browser
// itself keeps the place when older pages load or the keyboard opens.
const styles = StyleSheet.create({ fromTheEnd: { flex: 1, flexDirection: 'column-reverse' } });
