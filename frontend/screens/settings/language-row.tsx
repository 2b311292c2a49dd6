import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Choice } from '../../components/choice';
import { Row } from '../../components/row';
import { Window } from '../../components/window';
import { chooseLanguage, LANGUAGE_NAMES, useLanguageChoice } from '../../i18n/language';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const choice = useLanguageChoice();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const options = [{ language: null, name: t('language.automatic') }, ...LANGUAGE_NAMES];

  return (
    <>
      <Row
        divided
        icon="globe"
        label={t('language.label')}
        value={t('common:languageName')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Window
          title={t('language.label')}
          onClose={close}
          actions={<Button label={t('common:close')} variant="outline" onPress={close} />}
        >
          <View role="radiogroup" aria-label={t('language.label')}>
            {options.map(({ language, name }, index) => (
              <Choice
                key={language}
                role="radio"
                label={name}
                divided={index > 0}
                checked={language === choice}
                onPress={() => {
                  close();
                  void chooseLanguage(language);
                }}
              />
            ))}
          </View>
        </Window>
      )}
    </>
  );
}
