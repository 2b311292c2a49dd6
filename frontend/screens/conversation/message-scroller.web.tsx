import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent, type ViewStyle } from 'react-native';
import type { MessageScrollerProps } from './message-scroller';

/** Else the browser holds the header still as an older page loads, and not the messages. */
const NO_ANCHOR = { overflowAnchor: 'none' } as ViewStyle;

/** In a flex column, the browser lays out every row again for each new one. */
const IN_FLOW = { display: 'block' } as unknown as ViewStyle;

/**
 * Not a FlashList: its recycled rows are out of order in the document, which is the order that a
 * screen reader and the Tab key follow.
 */
export function MessageScroller({
  label,
  rows,
  renderRow,
  header,
  justWritten,
  onNearTop,
}: MessageScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [atEnd, setAtEnd] = useState(true);

  useEffect(() => {
    if (justWritten) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [justWritten]);

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const fromEnd = -contentOffset.y;
    const fromTop = contentSize.height - layoutMeasurement.height - fromEnd;
    setAtEnd(fromEnd < layoutMeasurement.height);
    if (fromTop < layoutMeasurement.height) onNearTop();
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={label}
      // An older page is no news, and isn't to be read out as it loads.
      aria-live={atEnd ? 'polite' : 'off'}
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      style={styles.fromTheEnd}
      contentContainerStyle={IN_FLOW}
    >
      <View style={NO_ANCHOR}>{header}</View>
      {rows.map((row) => (
        <Fragment key={row.key}>{renderRow(row)}</Fragment>
      ))}
    </ScrollView>
  );
}

// A reversed column scrolls from its end, at 0, upwards into negative offsets. So the browser
// itself keeps the place when older pages load or the keyboard opens.
const styles = StyleSheet.create({ fromTheEnd: { flex: 1, flexDirection: 'column-reverse' } });
