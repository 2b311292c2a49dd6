import type { Language } from '@bottle/protocol/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState } from '../../components/states';
import { meApi } from '../../store/session/me';
import { failureOf } from '../../store/server';
import { PagePart } from './page-part';
import { WriteTo } from './write-to';

/** Who the pages' "we" is, and how to reach them. */
export function Operator(): ReactElement {
  const { t, i18n } = useTranslation('pages');
  const { data: config, error, refetch } = meApi.useConfigQuery();

  if (!config) {
    const failure = failureOf(error);
    return failure ? (
      <ErrorState failure={failure} onRetry={() => void refetch()} />
    ) : (
      <LoadingState />
    );
  }

  const { name, address, hostingCountryNames } = config.operator;
  const country = hostingCountryNames?.[i18n.language as Language];
  const lines = [name, address, country && t('operator.hosting', { country })].filter(Boolean);
  return (
    <>
      {lines.length > 0 && <PagePart heading={t('operator.title')} body={lines.join('\n')} />}
      <WriteTo address={config.contactEmail} />
    </>
  );
}
