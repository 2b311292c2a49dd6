import type { Conversation } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from './choice';
import { Text } from './text';
import { useBottleFate } from './use-bottle-fate';

interface KeepOutChoiceProps {
  conversation: Conversation;
  /** The id of the bottle to keep out, once that is chosen. */
  value: string | null;
  onChange: (bottleId: string | null) => void;
}

/** Tells an author that closing the conversation sends their bottle out again, unless they say no. */
export function KeepOutChoice({
  conversation,
  value,
  onChange,
}: KeepOutChoiceProps): ReactElement | null {
  const { t } = useTranslation('conversation');
  const fate = useBottleFate(conversation);
  const bottleId = fate === 'drifts' ? conversation.bottle?.id : undefined;
  if (!value && (!fate || conversation.state === 'closed')) return null;
  if (!value && fate && fate !== 'drifts') {
    return (
      <Text variant="small" colour="hint" centred>
        {t(`bottle.${fate}`)}
      </Text>
    );
  }

  return (
    <Choice
      role="checkbox"
      label={t('keepOut.label')}
      detail={t(value ? 'keepOut.on' : 'keepOut.off')}
      checked={value !== null}
      // The server has it, and there is no way back.
      disabled={!bottleId}
      onPress={() => onChange(value ? null : (bottleId ?? null))}
    />
  );
}
