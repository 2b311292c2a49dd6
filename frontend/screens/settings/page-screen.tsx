import {
  ADULT_AGE,
  DRIFT_DAYS,
  REPORT_WINDOW_DAYS,
  SESSION_IDLE_DAYS,
  SILENCE_HOURS,
  UNANSWERED_DAYS,
  UNDER_WAY_MESSAGES,
  WATCH,
} from '@bottle/protocol/limits';
import { MESSAGES_KEPT_DAYS, STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { SECOND_LOOK_AGE } from '@bottle/protocol/second-look';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { Operator } from './operator';
import { PagePart } from './page-part';

/** Update it whenever the meaning of a page in `i18n/` changes. Without a zone, it is local time. */
const LAST_CHANGED = new Date('2027-01-10T12:00');

/** The pages quote the code's own limits, so that they can't drift apart. */
const FIGURES = {
  adultAge: ADULT_AGE,
  driftDays: DRIFT_DAYS,
  secondLookAge: SECOND_LOOK_AGE,
  underWayMessages: UNDER_WAY_MESSAGES,
  unansweredDays: UNANSWERED_DAYS,
  finderHours: SILENCE_HOURS.finder.close,
  replyDays: SILENCE_HOURS.reply.close / 24,
  missedCalls: WATCH.missedCalls,
  reportDays: REPORT_WINDOW_DAYS,
  sessionDays: SESSION_IDLE_DAYS,
  messageDays: MESSAGES_KEPT_DAYS,
  standingDays: STANDING_KEPT_DAYS,
};

export function PageScreen({ navigation, route }: ScreenProps<'Page'>): ReactElement {
  const { t } = useTranslation('pages');
  const { page } = route.params;
  const parts: Record<string, { heading: string; body: string }> = t(`${page}.parts`, {
    returnObjects: true,
    ...FIGURES,
  });

  return (
    <Screen header={<TopBar title={t(`${page}.title`)} onBack={navigation.goBack} />}>
      {Object.values(parts).map(({ heading, body }) => (
        <PagePart key={heading} heading={heading} body={body} />
      ))}
      <Operator />
      <Text variant="small" colour="hint">
        {t('updated', { date: LAST_CHANGED })}
      </Text>
    </Screen>
  );
}
