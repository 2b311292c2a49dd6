import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import { Wordmark } from '../../components/wordmark';
import type { Frame } from '../../sea/scenes/script';
import { Sea } from '../../sea/sea';
import { useInView } from '../../sea/use-in-view';
import { Veil } from '../../sea/veil';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMe, selectQuota } from '../../store/me';
import { launchShown } from '../../store/ocean';
import { lookAtOcean } from '../../store/ocean-requests';
import { toastShown } from '../../store/toast';
import { useLargeText } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { Counters } from './counters';
import { OceanCards } from './ocean-cards';
import { ThrowScene } from './throw-scene';
import { useSearch } from './use-search';
import { useSteadySelector } from './use-steady-selector';
import { WriteSheet } from './write/write-sheet';

const LOOK_EVERY_MS = 20_000;

export function OceanScreen(): ReactElement {
  const { t } = useTranslation('ocean');
  const { scheme, colours } = useTheme();
  const dispatch = useAppDispatch();
  const inView = useInView();
  const large = useLargeText();
  const me = useSteadySelector(selectMe);
  const quota = useSteadySelector(selectQuota);
  const view = useAppSelector(({ ocean }) => ocean.view);
  const ownAdrift = useSteadySelector(({ ocean }) =>
    ocean.own?.some(({ state }) => state === 'drifting'),
  );
  const launched = useAppSelector(({ ocean }) => ocean.launched);
  const [writing, setWriting] = useState(false);
  const [paperFrame, setPaperFrame] = useState<Frame | null>(null);
  const search = useSearch(inView && !writing);

  const talking = Boolean(me?.activeConversationId);
  const throwing = inView && launched !== null;

  useEffect(() => {
    if (!inView) return;
    void dispatch(lookAtOcean());
    const timer = setInterval(() => void dispatch(lookAtOcean()), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [inView, dispatch]);

  const closeSheet = useCallback(() => {
    setWriting(false);
    setPaperFrame(null);
  }, []);

  function finishThrow(): void {
    closeSheet();
    dispatch(launchShown());
    dispatch(toastShown(t(talking ? 'write.waits' : 'thrown')));
  }

  return (
    <View aria-hidden={writing} style={styles.fill}>
      <Screen
        style={styles.content}
        backdrop={
          <Sea
            bottles={throwing ? 'none' : (view ?? 'none')}
            ownAdrift={ownAdrift && !throwing}
            resting={!inView}
          />
        }
        header={
          <TopBar>
            <Wordmark color={scheme === 'dark' ? colours.white : colours.brand} />
          </TopBar>
        }
        footer={
          <Veil hidden={throwing} style={styles.buttons}>
            <Button
              label={t('find')}
              variant="white"
              busy={search.busy}
              disabled={talking}
              onPress={search.start}
            />
            <Button
              label={t('throw')}
              variant="black"
              disabled={talking}
              onPress={() => setWriting(true)}
            />
          </Veil>
        }
      >
        <Veil hidden={throwing} style={styles.panels}>
          {quota && !large && <Counters quota={quota} />}
          <View style={styles.cards}>
            {me && <OceanCards me={me} onWrite={() => setWriting(true)} />}
          </View>
          {/* With large text the counters would push the news out of sight. */}
          {quota && large && <Counters quota={quota} />}
        </Veil>
      </Screen>
      {writing && (
        <WriteSheet
          leaving={throwing}
          onThrow={setPaperFrame}
          onClose={throwing ? finishThrow : closeSheet}
        />
      )}
      {throwing && <ThrowScene text={launched} from={paperFrame} onDone={finishThrow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  panels: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.s },
  cards: { gap: SPACE.s },
  buttons: { gap: SPACE.m },
});
