import type {Warning} from '@evenway/contract';
import {useTranslation} from 'react-i18next';

import {WARNING_ICONS} from '@/constant/routeIcons';
import {useLanguage} from '@/hooks/useLanguage';
import {getWarningTone, isNotableGap} from '@/models/routeWarnings';
import {formatSpokenDistance} from '@/utils/format';

import RouteRow from './RouteRow';

export default function WarningRow({warning}: {warning: Warning}) {
  const {t} = useTranslation();
  const distance = formatSpokenDistance(warning.distanceAlongM, useLanguage());

  return (
    <RouteRow
      icon={WARNING_ICONS[warning.type]}
      tone={getWarningTone(warning)}
      title={warning.detail}
      caption={
        isNotableGap(warning.distanceAlongM)
          ? t('route.after', {distance})
          : t('route.atStart')
      }
    />
  );
}
