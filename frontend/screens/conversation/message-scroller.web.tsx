import {
  Fragment,
  startTransition,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent, type ViewStyle } from 'react-native';
import type { MessageScrollerProps } from './message-scroller';

/** Else the browser holds the header still as an older page loads, and not the messages. */
const NO_ANCHOR = { overflowAnchor: 'none' } as ViewStyle;

/** In a flex column, the browser lays out every row again for each new one. */
const IN_FLOW = { display: 'block' } as unknown as ViewStyle;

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
  renderRow,
  header,
  onNearTop,
  onLowestRow,
  onScrolledUp,
}: MessageScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [nearEnd, setNearEnd] = useState(true);
  const whole = useDeferredValue(true, false);
  const [settled, setSettled] = useState(false);

  useEffect(() => startTransition(() => setSettled(whole)), [whole]);

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));

  function findLowestRow(): void {
    const frame: HTMLElement | undefined = scroller.current?.getScrollableNode();
    if (!frame?.clientHeight) return;
    const edge = frame.getBoundingClientRect().bottom + FOOT;
    let below = 0;
    let row = frame.firstElementChild?.lastElementChild;
    for (; row && row.getBoundingClientRect().bottom > edge; below++)
      row = row.previousElementSibling;
    onLowestRow(rows.length - 1 - below);
    onScrolledUp(below > 0);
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
      style={styles.fromTheEnd}
      contentContainerStyle={IN_FLOW}
    >
      <View style={NO_ANCHOR}>{(whole || rows.length <= FIRST_ROWS) && header}</View>
      {(whole ? rows : rows.slice(-FIRST_ROWS)).map((row) => (
        <Fragment key={row.key}>{renderRow(row)}</Fragment>
      ))}
    </ScrollView>
  );
}

// A reversed column scrolls from its end, at 0, upwards into negative offsets. So the browser
// itself keeps the place when older pages load or the keyboard opens.
const styles = StyleSheet.create({ fromTheEnd: { flex: 1, flexDirection: 'column-reverse' } });
