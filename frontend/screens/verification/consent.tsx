import { SECOND_LOOK_AGE } from '@bottle/protocol/second-look';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Choice } from '../../components/choice';
import { LinkButton } from '../../components/link-button';
import { Question } from '../../components/question';
import { Row } from '../../components/row';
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

  return (
    <Page
      actions={<StartButton label={t('common:continue')} disabled={!agreed} onStart={onStart} />}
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
      {/* It follows the facts, so that nobody agrees without having scrolled past them. */}
      <Choice
        role="checkbox"
        label={t('consent.agree')}
        checked={agreed}
        onPress={() => setAgreed(!agreed)}
      />
    </Page>
  );
}
