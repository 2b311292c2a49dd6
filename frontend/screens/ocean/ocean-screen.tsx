import { TRUST } from '@bottle/protocol/limits';
import { useNavigation } from '@react-navigation/native';
import { memo, startTransition, useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { HelpLines } from '../../components/help-lines';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { TopBar } from '../../components/top-bar';
import { Window } from '../../components/window';
import { Wordmark } from '../../components/wordmark';
import { Fade } from '../../sea/fade';
import type { Frame } from '../../sea/scenes/script';
import { Sea } from '../../sea/sea';
import { useInView } from '../../sea/use-in-view';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { throwShown } from '../../store/ocean/slice';
import { selectOcean, selectOwnBottles } from '../../store/ocean/queries';
import type { RootState } from '../../store/store';
import { toastShown } from '../../store/toast';
import { SPACE } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { EarlierTextWindow } from './earlier-text-window';
import { Panels } from './panels';
import { ThrowScene } from './throw-scene';
import { useOceanPolling } from './use-ocean-polling';
import { useSearch } from './use-search';
import { WarmUp } from './write/warm-up';
import { WriteSheet } from './write/write-sheet';

const SHEET_GONE_MS = 900;

const selectTalking = (state: RootState): boolean => Boolean(selectMe(state)?.activeConversationId);

function selectThrowToast(state: RootState): `thrown${'' | 'ForLater' | 'ForReview' | 'Hidden'}` {
  if (state.ocean.thrown?.underReview) return 'thrownForReview';
  if ((selectMe(state)?.trustScore ?? TRUST.start) < TRUST.hiddenBelow) return 'thrownHidden';
  return selectTalking(state) ? 'thrownForLater' : 'thrown';
}

export function OceanScreen(): ReactElement {
  const { t } = useTranslation('ocean');
  const dispatch = useAppDispatch();
  const inView = useInView();
  const thrown = useAppSelector(({ ocean }) => (inView ? ocean.thrown : null));
  const throwToast = useAppSelector(selectThrowToast);
  // Undefined until the sheet is first opened.
  const [writing, setWriting] = useState<boolean>();
  const [paperFrame, setPaperFrame] = useState<Frame | null>(null);
  const [offersHelp, setOffersHelp] = useState(false);
  const throwing = thrown?.edited === false;

  useOceanPolling(inView);

  const openSheet = useCallback(() => setWriting(true), []);
  const closeSheet = useCallback(() => {
    setWriting(false);
    setPaperFrame(null);
  }, []);

  // Unmounting the sheet is slow, so it happens before the scene ends and not in the same frame.
  useEffect(() => {
    if (!throwing) return;
    const timer = setTimeout(() => startTransition(() => setWriting(false)), SHEET_GONE_MS);
    return () => clearTimeout(timer);
  }, [throwing]);

  function finishThrow(): void {
    closeSheet();
    dispatch(throwShown());
    if (thrown?.help) setOffersHelp(true);
    else if (throwing) dispatch(toastShown(t(throwToast)));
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
            <Buttons mayInterrupt={inView && !writing && !thrown} onWrite={openSheet} />
          </Fade>
        }
      >
        <Fade hidden={throwing} style={styles.panels}>
          <Panels onWrite={openSheet} />
        </Fade>
      </Screen>
      {writing === undefined && <WarmUp />}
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
          <EarlierTextWindow id={thrown.id} text={thrown.text} onClose={finishThrow} />
        ))}
      {offersHelp && <HelpWindow onClose={() => setOffersHelp(false)} />}
    </View>
  );
}

function HelpWindow({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['ocean', 'common']);
  const close = <Button label={t('common:close')} onPress={onClose} />;
  return (
    <Window title={t('helpTitle')} onClose={onClose} actions={close}>
      <HelpLines />
    </Window>
  );
}

function OceanSea({ throwing, resting }: { throwing: boolean; resting: boolean }): ReactElement {
  const bottles = useAppSelector((state) => selectOcean(state)?.bottles);
  const ownAdrift = useAppSelector((state) =>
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
  buttons: { gap: SPACE.m },
});
