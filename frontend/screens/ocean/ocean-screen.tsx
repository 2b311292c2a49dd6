import { TRUST } from '@bottle/protocol/limits';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import { Wordmark } from '../../components/wordmark';
import { Fade } from '../../sea/fade';
import type { Frame } from '../../sea/scenes/script';
import { Sea } from '../../sea/sea';
import { useInView } from '../../sea/use-in-view';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/me';
import { throwShown } from '../../store/ocean';
import { selectOcean, selectOwnBottles } from '../../store/ocean-queries';
import type { RootState } from '../../store/store';
import { toastShown } from '../../store/toast';
import { useLargeText } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { Counters } from './counters';
import { EarlierTextWindow } from './earlier-text-window';
import { OceanCards } from './ocean-cards';
import { ThrowScene } from './throw-scene';
import { useOceanPolling } from './use-ocean-polling';
import { useSearch } from './use-search';
import { useSteadySelector } from './use-steady-selector';
import { useWarmUp } from './write/use-warm-up';
import { WriteSheet } from './write/write-sheet';

const selectTalking = (state: RootState): boolean => Boolean(selectMe(state)?.activeConversationId);

function selectThrowNews(state: RootState): 'thrown' | 'thrownForLater' | 'thrownHidden' {
  if ((selectMe(state)?.trustScore ?? TRUST.start) < TRUST.hiddenBelow) return 'thrownHidden';
  return selectTalking(state) ? 'thrownForLater' : 'thrown';
}

export function OceanScreen(): ReactElement {
  const { t } = useTranslation('ocean');
  const dispatch = useAppDispatch();
  const inView = useInView();
  const thrown = useAppSelector(({ ocean }) => (inView ? ocean.thrown : null));
  const throwNews = useAppSelector(selectThrowNews);
  const [writing, setWriting] = useState(false);
  const [paperFrame, setPaperFrame] = useState<Frame | null>(null);
  const throwing = thrown?.edited === false;

  useOceanPolling(inView);
  useWarmUp();

  const openSheet = useCallback(() => setWriting(true), []);
  const closeSheet = useCallback(() => {
    setWriting(false);
    setPaperFrame(null);
  }, []);

  function finishThrow(): void {
    closeSheet();
    dispatch(throwShown());
    if (throwing) dispatch(toastShown(t(throwNews)));
  }

  const sheetUp = writing && !thrown?.edited;
  return (
    <View aria-hidden={sheetUp} style={styles.fill}>
      <Screen
        style={styles.content}
        backdrop={<OceanSea throwing={throwing} resting={!inView} />}
        header={<Header />}
        footer={
          <Fade hidden={throwing} style={styles.buttons}>
            <Buttons mayInterrupt={inView && !writing} onWrite={openSheet} />
          </Fade>
        }
      >
        <Fade hidden={throwing} style={styles.panels}>
          <Panels onWrite={openSheet} />
        </Fade>
      </Screen>
      {sheetUp && (
        <WriteSheet
          leaving={throwing}
          onThrow={setPaperFrame}
          onClose={throwing ? finishThrow : closeSheet}
        />
      )}
      {thrown &&
        (throwing ? (
          <ThrowScene text={thrown.text} from={paperFrame} onDone={finishThrow} />
        ) : (
          <EarlierTextWindow text={thrown.text} onClose={finishThrow} />
        ))}
    </View>
  );
}

function OceanSea({ throwing, resting }: { throwing: boolean; resting: boolean }): ReactElement {
  const bottles = useSteadySelector((state) => selectOcean(state)?.bottles);
  const ownAdrift = useSteadySelector((state) =>
    selectOwnBottles(state)?.some((bottle) => bottle.state === 'drifting'),
  );
  return (
    <Sea
      bottles={throwing ? 'none' : bottles}
      ownAdrift={ownAdrift && !throwing}
      resting={resting}
    />
  );
}

const Header = memo(function Header(): ReactElement {
  const { t } = useTranslation('ocean');
  const { scheme, colours } = useTheme();
  const navigation = useNavigation();
  const colour = scheme === 'dark' ? 'white' : 'brand';

  return (
    <TopBar
      right={
        <IconButton
          icon="compass"
          label={t('own.title')}
          colour={colour}
          onPress={() => navigation.navigate('MyBottles')}
        />
      }
    >
      <Wordmark color={colours[colour]} />
    </TopBar>
  );
});

const Panels = memo(function Panels({ onWrite }: { onWrite: () => void }): ReactElement | null {
  const large = useLargeText();
  const me = useSteadySelector(selectMe);
  if (!me) return null;

  return (
    <>
      {!large && <Counters quota={me.quota} />}
      <View style={styles.cards}>
        <OceanCards me={me} onWrite={onWrite} />
      </View>
      {/* With large text the counters would push the news out of sight. */}
      {large && <Counters quota={me.quota} />}
    </>
  );
});

function Buttons(props: { mayInterrupt: boolean; onWrite: () => void }): ReactElement {
  const { t } = useTranslation('ocean');
  const talking = useAppSelector(selectTalking);
  const search = useSearch(props.mayInterrupt);

  return (
    <>
      <Button
        label={t('find')}
        variant="white"
        busy={search.busy}
        disabled={talking}
        onPress={search.start}
      />
      <Button label={t('throw')} variant="black" disabled={talking} onPress={props.onWrite} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  panels: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.s },
  cards: { gap: SPACE.s },
  buttons: { gap: SPACE.m },
});
