import {mdiCloudClockOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import type {BackendQuery} from '@/hooks/useBackendQuery';
import {useLanguage} from '@/hooks/useLanguage';
import {formatAge} from '@/utils/format';

import Banner from './Banner';
import QueryErrorBanner from './QueryErrorBanner';

export type QueryStatus = Pick<
  BackendQuery<unknown>,
  'error' | 'savedAt' | 'isSlow' | 'retry'
>;

/** Reports an error, or that saved data stands in for a slow response. */
export default function QueryStatusBanner({query}: {query: QueryStatus}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {error, isSlow, savedAt} = query;

  if (!error && isSlow && savedAt !== undefined) {
    return (
      <Banner
        className="mx-5 mb-2"
        tone="neutral"
        icon={mdiCloudClockOutline}
        message={t('map.slowConnection')}
        detail={t('common.connection.savedAge', {
          age: formatAge(savedAt, language),
        })}
      />
    );
  }
  return <QueryErrorBanner className="mx-5 mb-2" query={query} />;
}
