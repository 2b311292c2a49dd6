import { SECOND_LOOK_AGE } from '@bottle/protocol/second-look';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Choice } from '../../components/choice';
import { LinkButton } from '../../components/link-button';
import { Question } from '../../components/question';
import { Row } from '../../components/row';
import { useLargeText } from '../../theme/large-text';
import { Page } from './page';
import { StartButton, type StartProps } from './start-button';

const FACTS = [
  ['pictures', 'camera'],
  ['deleted', 'trash-2'],
  ['template', 'lock'],
] as const;

export function Consent({ onStart }: StartProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const navigation = useNavigation();
  const [agreed, setAgreed] = useState(false);
  // With large text the sentence would leave no room for what it agrees to, so it scrolls too.
  const large = useLargeText();
  const agreement = (
    <Choice
      role="checkbox"
      label={t('consent.agree')}
      checked={agreed}
      onPress={() => setAgreed(!agreed)}
    />
  );

  return (
    <Page
      actions={
        <>
          {!large && agreement}
          <StartButton label={t('common:continue')} disabled={!agreed} onStart={onStart} />
        </>
      }
    >
      <Question title={t('consent.heading')} message={t('consent.why')} />
      <Card rows>
        {FACTS.map(([fact, icon], index) => (
          <Row
            key={fact}
            icon={icon}
            label={t(`consent.${fact}.label`)}
            detail={t(`consent.${fact}.detail`, { secondLookAge: SECOND_LOOK_AGE })}
            divided={index > 0}
          />
        ))}
      </Card>
      <LinkButton
        label={t('consent.privacy')}
        onPress={() => navigation.navigate('Page', { page: 'privacy' })}
      />
      {large && agreement}
    </Page>
  );
}
