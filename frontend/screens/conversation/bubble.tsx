import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Failure } from '../../errors/failure';
import { describeTime } from '../../chat/describe-day';
import type { MessageRow } from '../../chat/timeline';
import { Caution } from '../../components/caution';
import { HelpLines } from '../../components/help-lines';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { describeFailure } from '../../i18n/describe-failure';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import { LinkedText } from './linked-text';

interface BubbleProps extends Omit<MessageRow, 'kind' | 'key' | 'seq'> {
  partner: string;
  /** Links and numbers can be tapped, as they can from the reveal on. */
  hasLinks: boolean;
  /** Left out in a closed conversation, which has no input to edit in. */
  onEdit?: (clientId: string, text: string) => void;
  onRemove: (clientId: string) => void;
}

/** A new message redraws none of the rows above it. */
export const Bubble = memo(function Bubble({
  mine,
  text,
  at,
  endsRun,
  delivery,
  caution,
  help,
  partner,
  hasLinks,
  onEdit,
  onRemove,
}: BubbleProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const look = mine ? (delivery?.state ?? 'sent') : 'theirs';
  const colour = look === 'sent' ? 'white' : 'text';
  const name = mine ? t('you') : partner;

  return (
    <View style={[styles.row, mine ? styles.right : styles.left]}>
      <View
        accessible
        role="group"
        // A browser reads the label and then the text; a phone reads the label in the text's place.
        aria-label={Platform.OS === 'web' ? name : t('said', { name, text })}
        style={[styles.bubble, styles[look]]}
      >
        <Text selectable colour={colour}>
          {hasLinks ? <LinkedText text={text} colour={colour} /> : text}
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
        (endsRun || delivery) && (
          <View style={styles.foot}>
            {look !== 'sending' && (
              <Text variant="caption" colour="hint">
                {describeTime(at)}
              </Text>
            )}
            {delivery && (
              <Text variant="caption" colour="hint">
                {t(`delivery.${delivery.state}`)}
              </Text>
            )}
          </View>
        )
      )}
      {caution && <Caution style={styles.caution} />}
      {help && <HelpLines />}
    </View>
  );
});

function Refusal({ refusal }: { refusal: Failure }): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const breaksRules = refusal.code === 'content_rejected';
  const verdict = t(breaksRules ? 'delivery.breaksRules' : 'delivery.refused');
  // The first refusal, which named the cost, may have been lost on its way.
  const repeat = refusal.trustCost === 0 ? ` ${t('delivery.chargedOnce')}` : '';
  const why = describeFailure(refusal) + repeat;
  useAnnouncement(`${verdict}. ${why}`);

  return (
    <View aria-live="polite" style={styles.refusal}>
      <Text variant="caption" bold colour="danger" style={styles.note}>
        {verdict}
      </Text>
      <Text variant="caption" colour="hint" style={styles.note}>
        {why}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: 'auto',
    paddingHorizontal: SPACE.m,
    paddingBottom: SPACE.xs,
    gap: 2,
  },
  foot: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: 2, paddingBottom: SPACE.xs },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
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
  caution: { maxWidth: '80%', paddingBottom: SPACE.s },
  refusal: { maxWidth: '80%' },
  note: { textAlign: 'right' },
  actions: { flexDirection: 'row', gap: SPACE.m, marginTop: -SPACE.s },
}));
