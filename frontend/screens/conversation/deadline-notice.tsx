import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDeadline } from '../../chat/describe-day';
import { Text } from '../../components/text';
import { useServerClock } from '../../store/hooks';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface DeadlineNoticeProps {
  closesAt: string;
  myTurn: boolean;
}

/** At midnight, "tomorrow" becomes "today". */
function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

/** When silence would close the conversation: a time of day, which is calmer than a countdown. */
export function DeadlineNotice({ closesAt, myTurn }: DeadlineNoticeProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const clock = useServerClock();
  const when = useSyncExternalStore(everyMinute, () => describeDeadline(closesAt, clock.now()));

  return (
    <Text variant="caption" centred maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.strip}>
      {t(myTurn ? 'deadline.mine' : 'deadline.theirs', { when })}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, backgroundColor: colours.tint },
}));
