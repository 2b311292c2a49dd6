import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Waiting } from '../../store/conversation/waiting';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import { CardLink } from './card-link';

const WHERE_NOW = {
  drifting: 'own.summary.again',
  expired: 'own.summary.expired',
  removed: 'own.summary.removed',
  opened: 'banner.bottleStays',
} as const;

interface ConversationBannerProps {
  conversation: Waiting;
  onOpen: () => void;
  onWrite: () => void;
}

export function ConversationBanner(props: ConversationBannerProps): ReactElement {
  const { t } = useTranslation('ocean');
  const styles = useStyles();
  const { closed, unread, myTurn, askedToReveal, bottle } = props.conversation;
  // An alias stays on one line with its number.
  const name = props.conversation.name?.replace(' #', '\u00a0#');
  const messages = unread > 0 && t('banner.unread', { count: unread });

  if (closed) {
    return (
      <Card onPress={props.onOpen}>
        <CardLink title={t(`banner.closed.${closed}`)}>
          {messages && <Line waits text={messages} />}
          {bottle ? (
            <Line text={t(WHERE_NOW[bottle.state])} />
          ) : (
            <Line text={name ? t('banner.reread', { name }) : t('banner.open')} />
          )}
        </CardLink>
      </Card>
    );
  }

  const waiting = [askedToReveal && t('banner.asked'), messages].filter(Boolean).join('\n');
  return (
    <Card rows>
      <Touchable onPress={props.onOpen} style={styles.conversation}>
        <CardLink title={name ? t('banner.title', { name }) : t('banner.untitled')}>
          <Line
            waits={waiting !== '' || myTurn}
            text={waiting || t(myTurn ? 'banner.myTurn' : 'banner.open')}
          />
        </CardLink>
      </Touchable>
      <LinkButton label={t('banner.writeForLater')} centred={false} onPress={props.onWrite} />
    </Card>
  );
}

function Line({ text, waits = false }: { text: string; waits?: boolean }): ReactElement {
  return (
    <Text aria-live="polite" variant="small" bold={waits} colour={waits ? 'accent' : 'hint'}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  conversation: { paddingVertical: SPACE.m, borderBottomWidth: 1, borderColor: colours.line },
}));
