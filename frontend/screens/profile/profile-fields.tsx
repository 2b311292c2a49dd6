import { BIO_LENGTH } from '@bottle/protocol/limits';
import { checkText } from '@bottle/protocol/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field';
import type { ProfileForm } from './use-profile-form';

interface FieldsProps {
  form: ProfileForm;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function NameField({ form, autoFocus, onSubmit }: FieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Field
      label={t('firstName.label')}
      value={form.typed.firstName}
      error={form.errors.firstName}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      onChangeText={(firstName) => form.change({ firstName })}
      onSubmitEditing={onSubmit}
    />
  );
}

export function LinkFields({ form, onSubmit }: FieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const links = form.typed.socialLinks;
  return (
    <>
      {links.map((link, index) => (
        <Field
          key={index}
          label={t('socialLinks.label', { number: index + 1 })}
          placeholder={index === 0 ? t('socialLinks.example') : undefined}
          value={link}
          error={form.errors.socialLinks[index]}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(typed) =>
            form.change({ socialLinks: links.map((other, at) => (at === index ? typed : other)) })
          }
          onSubmitEditing={onSubmit}
        />
      ))}
    </>
  );
}

export function BioField({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Field
      multiline
      label={t('bio.label')}
      value={form.typed.bio}
      error={form.errors.bio}
      counter={{ length: checkText(form.typed.bio, BIO_LENGTH).length, max: BIO_LENGTH.max }}
      onChangeText={(bio) => form.change({ bio })}
    />
  );
}
