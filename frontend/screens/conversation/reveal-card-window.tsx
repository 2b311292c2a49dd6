import type { Conversation } from '@bottle/protocol/conversations';
import { checkSocialLink } from '@bottle/protocol/social-links';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, useWindowDimensions } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Icon } from '../../components/icon';
import { MemberImage } from '../../components/member-image';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { Window } from '../../components/window';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface RevealCardWindowProps {
  conversation: Conversation;
  onClose: () => void;
}

/** A small phone still shows what follows the photo. */
const photoSize = (windowHeight: number) => Math.max(120, Math.min(windowHeight - 400, 320));

/** It opens on the tap that accepts, before there is a card, so that the photo is already on its way. */
export function RevealCardWindow({ conversation, onClose }: RevealCardWindowProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [linkFailed, setLinkFailed] = useState(false);
  const { id, card, state } = conversation;
  // Another member typed these, so nothing but an https address is handed to the system.
  const links = new Set(card?.socialLinks.flatMap((typed) => checkSocialLink(typed).link ?? []));

  function openLink(link: string): void {
    setLinkFailed(false);
    Linking.openURL(link).catch(() => setLinkFailed(true));
  }

  return (
    <Window
      title={card ? t('card.title', { ...card }) : t('reveal.underWay')}
      onClose={card ? onClose : undefined}
      actions={<Button label={t('common:close')} busy={!card} onPress={onClose} />}
    >
      <MemberImage
        path={card?.photoUrl ?? `/conversations/${id}/photo`}
        early={!card}
        label={card ? t('card.photo', { ...card }) : ''}
        style={[styles.photo, { width: photoSize(height) }]}
      />
      {card && card.bio !== '' && <Text centred>{card.bio}</Text>}
      {[...links].map((link) => (
        <Touchable key={link} role="link" onPress={() => openLink(link)} style={styles.link}>
          <Text variant="small" bold colour="accent" style={styles.address}>
            {link.replace('https://', '')}
          </Text>
          <Icon name="external-link" size={18} colour="accent" />
        </Touchable>
      ))}
      {card && state === 'active' && (
        <Text variant="small" colour="hint" centred>
          {t('card.next')}
        </Text>
      )}
      <ErrorText centred error={linkFailed ? t('card.linkFailed') : null} />
    </Window>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  photo: { alignSelf: 'center', maxWidth: '100%', aspectRatio: 1, borderRadius: RADIUS },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: colours.tint,
  },
  address: { flex: 1, minWidth: 0 },
}));
