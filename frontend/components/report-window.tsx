import { REPORT_LENGTH, REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import type { ReportReason } from '@bottle/protocol/reports';
import { checkText } from '@bottle/protocol/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReportMutation, useReportPreviewQuery } from '../store/conversation/actions';
import { selectSummary } from '../store/conversation/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { failureOf } from '../store/server';
import { toastShown } from '../store/toast';
import { Button } from './button';
import { Choice } from './choice';
import { ErrorText } from './error-text';
import { Field } from './field';
import { KeepOutChoice } from './keep-out-choice';
import { Text } from './text';
import { Window } from './window';

interface ReportWindowProps {
  target: { conversationId: string } | { bottleId: string };
  onClose: () => void;
  onReported: () => void;
}

const REASONS: ReportReason[] = ['minor', 'harassment', 'sexual', 'scam', 'other'];

export function ReportWindow({ target, onClose, onReported }: ReportWindowProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const dispatch = useAppDispatch();
  const [report, { isLoading: busy, error }] = useReportMutation();
  const { data: preview } = useReportPreviewQuery(target);
  const conversation = useAppSelector((state) =>
    'conversationId' in target ? selectSummary(state, target.conversationId) : null,
  );
  const [reason, setReason] = useState<ReportReason>();
  const [typed, setTyped] = useState('');
  const [block, setBlock] = useState(false);
  const [keepOut, setKeepOut] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const [discarding, setDiscarding] = useState(false);

  const { text, length, problem } = checkText(typed, REPORT_LENGTH);
  const textError =
    problem &&
    t(`problems.${problem === 'unreadable' ? problem : 'too_long'}`, { max: REPORT_LENGTH.max });
  const failure = failureOf(error);
  const effect = conversation?.state === 'closed' && !busy ? 'closed' : 'conversation';
  const sendError =
    failure?.cause === 'too_late' ? t('tooLate', { days: REPORT_WINDOW_DAYS }) : failure;

  // Only new words put a report that has been decided back in the moderators' queue.
  const decided = reason && preview?.decidedReasons.includes(reason);
  const needsWords = decided && length === 0;
  const mistake = tried && (!reason ? t('chooseReason') : needsWords && t('needsWords'));
  const minorNotice = t(preview?.minorSuspends ? 'minorSuspends' : 'minorComesFirst');
  const notice = decided ? t('decided') : reason === 'minor' && `${minorNotice} ${t('badFaith')}`;

  async function send(): Promise<void> {
    setTried(true);
    if (!reason || needsWords) return;
    if ((await report({ ...target, reason, text, block, keepOut })).error) return;
    dispatch(toastShown(t('sent')));
    onReported();
  }

  const leave = length > 0 ? () => setDiscarding(true) : onClose;

  if (discarding) {
    return (
      <Window
        title={t('discard.title')}
        onClose={() => setDiscarding(false)}
        actions={
          <>
            <Button label={t('discard.confirm')} variant="danger" onPress={onClose} />
            <Button
              label={t('discard.cancel')}
              variant="outline"
              onPress={() => setDiscarding(false)}
            />
          </>
        }
      >
        <Text centred>{t('discard.message')}</Text>
      </Window>
    );
  }

  return (
    <Window
      title={t('title')}
      onClose={busy ? undefined : leave}
      actions={
        <>
          <ErrorText centred error={mistake || sendError} />
          <Button
            label={t('send')}
            variant="danger"
            busy={busy}
            disabled={problem !== null}
            onPress={send}
          />
          <Button label={t('common:cancel')} variant="outline" disabled={busy} onPress={leave} />
        </>
      }
    >
      <Text variant="small" colour="hint" centred>
        {t(`effect.${'bottleId' in target ? 'bottle' : effect}`)}
      </Text>
      <View role="radiogroup" aria-label={t('question')}>
        {REASONS.map((choice, position) => (
          <Choice
            key={choice}
            role="radio"
            label={t(`reasons.${choice}`)}
            detail={(reason === choice && notice) || undefined}
            checked={reason === choice}
            divided={position > 0}
            onPress={() => setReason(choice)}
          />
        ))}
      </View>
      {!conversation?.blocked && (
        <Choice
          role="checkbox"
          label={t('block')}
          detail={conversation?.reveal === 'revealed' ? t('blockTakesCard') : undefined}
          checked={block}
          onPress={() => setBlock(!block)}
        />
      )}
      {conversation && (
        <KeepOutChoice conversation={conversation} value={keepOut} onChange={setKeepOut} />
      )}
      <Field
        multiline
        label={t(decided ? 'whatIsNew' : 'details')}
        value={typed}
        onChangeText={setTyped}
        error={textError}
        counter={{ length, max: REPORT_LENGTH.max }}
      />
    </Window>
  );
}
