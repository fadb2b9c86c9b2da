import {mdiAlertCircleOutline, mdiCloudOffOutline, mdiRefresh} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import type {BackendQuery} from '@/hooks/useBackendQuery';
import {useLanguage} from '@/hooks/useLanguage';
import {RequestRejectedError} from '@/services/backend';
import {formatAge} from '@/utils/format';

import Banner from './Banner';

interface QueryErrorBannerProps {
  query: Pick<BackendQuery<unknown>, 'error' | 'savedAt' | 'retry'>;
  className?: string;
}

/** Explains a failed `query` and offers a retry. Renders nothing on success. */
export default function QueryErrorBanner({
  query: {error, savedAt, retry},
  className,
}: QueryErrorBannerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  if (!error) {
    return null;
  }

  const sharedProps = {
    className,
    action: {label: t('common.retry'), compactIcon: mdiRefresh, onPress: retry},
  };
  if (error instanceof RequestRejectedError) {
    return (
      <Banner
        tone="negative"
        icon={mdiAlertCircleOutline}
        message={error.message}
        {...sharedProps}
      />
    );
  }

  const text =
    savedAt === undefined
      ? {message: t('common.connection.offline')}
      : {
          message: t('common.connection.showingSaved'),
          detail: t('common.connection.savedAge', {
            age: formatAge(savedAt, language),
          }),
        };
  return (
    <Banner
      tone="caution"
      icon={mdiCloudOffOutline}
      {...text}
      {...sharedProps}
    />
  );
}
