import { BOTTLE_LENGTH, DRIFT_DAYS, TRUST } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import { checkText } from '@bottle/protocol/text';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { isAnswerLost } from '../../../errors/failure';
import { Button } from '../../../components/button';
import { ContactWords } from '../../../components/contact-words';
import { ErrorText } from '../../../components/error-text';
import { HelpLines } from '../../../components/help-lines';
import { Notice } from '../../../components/notice';
import { Paper } from '../../../components/paper';
import { Text } from '../../../components/text';
import { useContactDetails } from '../../../components/use-contact-details';
import { describeFailure } from '../../../i18n/describe-failure';
import type { Frame } from '../../../sea/scenes/script';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { draftEdited } from '../../../store/ocean/slice';
import { useThrowDraftMutation } from '../../../store/ocean/mutations';
import { failureOf } from '../../../store/server';
import { toastShown } from '../../../store/toast';
import { SPACE } from '../../../theme/measures';
import { themedStyles, useTheme } from '../../../theme/theme';
import { TYPE } from '../../../theme/typography';
import { BottleInput } from './bottle-input';
import { LengthLine } from './length-line';
import { PromptChip } from './prompt-chip';

/** With less height than this, as above a small phone's keyboard, the paper needs it all. */
const ROOM_FOR_PROMPT = 320;

interface WriteFormProps {
  me: Me;
  /** True once the sheet has come to rest: focusing earlier would scroll it into view. */
  focused: boolean;
  thrown: boolean;
  onThrow: (paper: Frame) => void;
  /** Null where Premium can't help. */
  onPremium: (() => void) | null;
}

export function WriteForm({
  me,
  focused,
  thrown,
  onThrow,
  onPremium,
}: WriteFormProps): ReactElement {
  const { t } = useTranslation(['ocean', 'common']);
  const { colours, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const typed = useAppSelector(({ ocean }) => ocean.thrown?.text ?? ocean.draft.text);
  const [throwDraft, throwing] = useThrowDraftMutation();
  const [cramped, setCramped] = useState(false);
  const paper = useRef<View>(null);
  const input = useRef<ComponentRef<typeof BottleInput>>(null);

  const busy = throwing.isLoading || thrown;
  const failure = busy ? null : failureOf(throwing.error);
  const checked = checkText(typed, BOTTLE_LENGTH);
  const { problem } = checked;
  const contact = useContactDetails(problem === 'too_long' ? '' : typed);

  useEffect(() => {
    if (thrown) Keyboard.dismiss();
    else if (focused) input.current?.focus();
  }, [focused, thrown]);

  function objection(): string | null {
    if (problem === 'unreadable') return t('write.unreadable');
    if (contact) return t('write.contact', { reason: t(`common:contact.${contact}`) });
    // The length line says when the next bottle comes, and goes on counting.
    if (!failure || failure.code === 'bottle_quota') return null;
    const reason = describeFailure(failure);
    return failure.code === 'content_rejected' ? t('write.rejected', { reason }) : reason;
  }
  const error = objection();

  function edit(text: string): void {
    if (busy) return;
    if (failure) throwing.reset();
    dispatch(draftEdited(text));
  }

  async function submit(): Promise<void> {
    paper.current?.measureInWindow((x, y, width, height) => onThrow({ x, y, width, height }));
    const refusal = failureOf((await throwDraft(checked.text)).error);
    if (refusal?.code === 'bottle_quota' && onPremium) onPremium();
    // The sheet was dismissed meanwhile, yet a refusal must not pass for a throw.
    else if (refusal && !paper.current) dispatch(toastShown(describeFailure(refusal)));
  }

  return (
    <View
      style={styles.form}
      onLayout={({ nativeEvent }) =>
        setCramped(nativeEvent.layout.height < ROOM_FOR_PROMPT * fontScale)
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {me.trustScore < TRUST.hiddenBelow && !cramped ? (
          <Notice
            icon="eye-off"
            message={t('write.lowTrust', { score: TRUST.hiddenBelow, days: DRIFT_DAYS })}
          />
        ) : (
          <PromptChip
            hidden={cramped}
            text={typed}
            onChangeText={(text) => {
              edit(text);
              input.current?.focus();
            }}
          />
        )}
        <View ref={paper} collapsable={false} style={styles.frame}>
          <Paper style={styles.paper}>
            <BottleInput
              ref={input}
              multiline
              value={typed}
              readOnly={busy}
              aria-label={t('write.label')}
              aria-invalid={Boolean(contact) || problem === 'too_long'}
              placeholder={t(cramped ? 'write.audience' : 'write.placeholder')}
              placeholderTextColor={colours.inkHint}
              keyboardAppearance={scheme}
              style={styles.input}
              onChangeText={edit}
            />
          </Paper>
        </View>
        {error ? (
          <View>
            <ErrorText error={error} />
            {contact && <ContactWords text={typed} />}
            {failure?.help && <HelpLines />}
            {failure && isAnswerLost(failure) && (
              <Text variant="small" colour="hint">
                {t('write.kept')}
              </Text>
            )}
          </View>
        ) : (
          <>
            <LengthLine checked={checked} me={me} />
            <Text variant="caption" colour="hint">
              {me.quota.bottlesLeft === 1 && (
                <Text variant="caption" bold>
                  {t(me.isPremium ? 'write.last' : 'write.only')}{' '}
                </Text>
              )}
              {!cramped && t('write.audience')}
            </Text>
          </>
        )}
      </ScrollView>
      <Button
        label={t('write.submit')}
        busy={busy}
        disabled={Boolean(problem ?? contact)}
        onPress={() => void submit()}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  form: { flex: 1, gap: SPACE.m },
  fields: { flexGrow: 1, gap: SPACE.s },
  frame: { flexGrow: 1, minHeight: 72 },
  paper: { flex: 1, padding: 0 },
  input: {
    ...TYPE.body,
    position: 'absolute',
    inset: 0,
    top: SPACE.s,
    bottom: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    color: colours.ink,
    textAlignVertical: 'top',
    // The caret shows the focus, and a ring would frame the inside of the paper.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
