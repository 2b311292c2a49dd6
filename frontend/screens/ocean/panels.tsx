import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { selectWaiting } from '../../store/conversation/waiting';
import { useAppSelector, useServerClock } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { selectOcean, selectOwnBottles } from '../../store/ocean/queries';
import type { RootState } from '../../store/store';
import { useLargeText } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { Counters } from './counters';
import { selectNotice } from './notice';
import { OceanCards, type OceanCardsProps } from './ocean-cards';

/** Answers land while scenes play, so React draws them in slices, between frames. */
function useDeferredSelector<Value>(select: (state: RootState) => Value): Value {
  return useDeferredValue(useAppSelector(select, shallowEqual));
}

/** The counters and the cards. */
export const Panels = memo(function Panels({
  onWrite,
}: {
  onWrite: () => void;
}): ReactElement | null {
  const clock = useServerClock();
  const me = useDeferredSelector(selectMe);
  const cards = {
    notice: useDeferredSelector((state) => selectNotice(state, clock.now())),
    conversation: useDeferredSelector(selectWaiting),
    own: useDeferredSelector(selectOwnBottles),
    hasNew: useDeferredSelector((state) => selectOcean(state)?.hasNew),
    introduced: useDeferredSelector(({ ocean }) => ocean.introduced),
  };
  return me && <PanelLayout {...cards} me={me} onWrite={onWrite} />;
});

const PanelLayout = memo(function PanelLayout(props: OceanCardsProps): ReactElement {
  const large = useLargeText();
  return (
    <>
      {!large && <Counters quota={props.me.quota} />}
      <View style={styles.cards}>
        <OceanCards {...props} />
      </View>
      {/* With large text the counters would push the news out of sight. */}
      {large && <Counters quota={props.me.quota} />}
    </>
  );
});

const styles = StyleSheet.create({ cards: { gap: SPACE.s } });
