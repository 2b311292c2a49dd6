import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Failure } from '../../api/failure';
import type { MessageRow } from '../../chat/timeline';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { describeFailure } from '../../i18n/describe-failure';
import { RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface BubbleProps extends Pick<MessageRow, 'mine' | 'text' | 'delivery'> {
  partner: string;
  /** Left out in a closed conversation, which has no input to edit in. */
  onEdit?: (clientId: string, text: string) => void;
  onRemove: (clientId: string) => void;
}

export const Bubble = memo(function Bubble({
  mine,
  text,
  delivery,
  partner,
  onEdit,
  onRemove,
}: BubbleProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const look = mine ? (delivery?.state ?? 'sent') : 'theirs';
  const name = mine ? t('you') : partner;

  return (
    <View style={mine ? styles.right : styles.left}>
      <View
        accessible
        role="group"
        // A browser reads the label and then the text; a phone reads the label in the text's place.
        aria-label={Platform.OS === 'web' ? name : t('said', { name, text })}
        style={[styles.bubble, styles[look]]}
      >
        <Text selectable colour={look === 'sent' ? 'white' : 'text'}>
          {text}
        </Text>
      </View>
      {delivery?.state === 'refused' ? (
        <>
          <Refusal refusal={delivery.refusal} />
          <View style={styles.actions}>
            {onEdit && (
              <LinkButton
                label={t('delivery.edit')}
                onPress={() => onEdit(delivery.clientId, text)}
              />
            )}
            <LinkButton label={t('delivery.remove')} onPress={() => onRemove(delivery.clientId)} />
          </View>
        </>
      ) : (
        delivery && (
          <Text variant="caption" colour="hint">
            {t(`delivery.${delivery.state}`)}
          </Text>
        )
      )}
    </View>
  );
});

function Refusal({ refusal }: { refusal: Failure }): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const breaksRules = refusal.code === 'content_rejected';

  return (
    <View aria-live="polite" style={styles.refusal}>
      <Text variant="caption" bold colour="danger" style={styles.note}>
        {t(breaksRules ? 'delivery.breaksRules' : 'delivery.refused')}
      </Text>
      {(!breaksRules || refusal.rule) && (
        <Text variant="caption" colour="hint" style={styles.note}>
          {describeFailure(refusal)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end', gap: SPACE.xs },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: SPACE.m - 1,
    paddingVertical: SPACE.s - 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
    // Stacked accents would otherwise spill over the messages around them.
    overflow: 'hidden',
  },
  theirs: { backgroundColor: colours.field },
  sent: { backgroundColor: colours.brand },
  sending: { backgroundColor: colours.tint },
  refused: { borderColor: colours.danger },
  refusal: { maxWidth: '80%' },
  note: { textAlign: 'right' },
  actions: { flexDirection: 'row', gap: SPACE.m, marginTop: -SPACE.s },
}));
