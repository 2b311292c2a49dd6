import type { Conversation } from '@bottle/protocol/conversations';
import { MESSAGE_LENGTH } from '@bottle/protocol/limits';
import { checkText } from '@bottle/protocol/text';
import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ContactWords } from '../../components/contact-words';
import { ErrorText } from '../../components/error-text';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { useContactDetails } from '../../components/use-contact-details';
import { draftChanged, selectDraft } from '../../store/conversation/slice';
import { useAppDispatch, useAppSelector, useConversationOwner } from '../../store/hooks';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../theme/measures';
import { themedStyles, useTheme } from '../../theme/theme';
import { TYPE } from '../../theme/typography';
import { ComposerInput } from './composer-input';
import { useEarlierLines } from './use-earlier-lines';

interface ComposerProps {
  conversation: Conversation;
  input: RefObject<TextInput | null>;
}

const { max } = MESSAGE_LENGTH;
const COUNTER_FROM = max * 0.9;

export function Composer({ conversation, input }: ComposerProps): ReactElement {
  const { id: conversationId, reveal } = conversation;
  const { t } = useTranslation(['conversation', 'common']);
  const { colours, scheme } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const owner = useConversationOwner();
  const earlier = useEarlierLines(conversation);
  const [focused, setFocused] = useState(false);
  const draft = useAppSelector((state) => selectDraft(state, conversationId));
  const { text, length, problem } = useMemo(() => checkText(draft, MESSAGE_LENGTH), [draft]);
  const contact = useContactDetails(problem || reveal === 'revealed' ? '' : text, earlier);
  const sendable = !problem && !contact;

  const error =
    problem && problem !== 'too_short'
      ? t(`input.${problem}`, { max })
      : contact && t(`common:contact.${contact}`);

  function send(): void {
    if (!sendable) return;
    owner.write(conversationId, text);
    input.current?.focus();
  }

  return (
    <View style={styles.composer}>
      <View style={styles.row}>
        <ComposerInput
          ref={input}
          aria-label={t('input.label')}
          aria-invalid={Boolean(error)}
          placeholder={t('input.placeholder')}
          placeholderTextColor={colours.hint}
          keyboardAppearance={scheme}
          value={draft}
          onChangeText={(typed) => dispatch(draftChanged({ conversationId, text: typed }))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSend={send}
          style={[styles.input, focused && styles.focused, Boolean(error) && styles.invalid]}
        />
        <IconButton
          icon="arrow-up"
          label={t('input.send')}
          colour="white"
          disabled={!sendable}
          onPress={send}
          style={styles.send}
        />
      </View>
      {(Boolean(error) || length >= COUNTER_FROM) && (
        <View style={styles.notes}>
          <ErrorText
            variant="caption"
            error={error}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={styles.error}
          />
          {length >= COUNTER_FROM && (
            <Text variant="caption" colour={length > max ? 'danger' : 'hint'}>
              {t('common:counter', { length, max })}
            </Text>
          )}
        </View>
      )}
      {contact && (
        <ContactWords
          variant="caption"
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          text={text}
          earlier={earlier}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  composer: { flexShrink: 1, gap: SPACE.xs },
  row: { flexShrink: 1, flexDirection: 'row', minHeight: CONTROL_HEIGHT, gap: SPACE.s },
  input: {
    ...TYPE.body,
    lineHeight: 22,
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    // Four lines: with the keyboard open on a small phone, the last message still shows.
    maxHeight: 116,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.m,
    color: colours.text,
    backgroundColor: colours.field,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colours.field,
    // The border shows the focus, so the browser's own ring would double it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.danger },
  send: { alignSelf: 'flex-end', marginBottom: 3, backgroundColor: colours.brand },
  notes: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACE.m },
  error: { flex: 1 },
}));
