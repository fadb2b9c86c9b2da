import {mdiCheck, mdiEyeOffOutline, mdiPencilOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Badge from '@/components/Badge';
import type {Tone} from '@/constant/tones';
import type {ReportState} from '@/models/report';

const STATE_STYLES: Record<ReportState, {tone: Tone; icon: string}> = {
  draft: {tone: 'caution', icon: mdiPencilOutline},
  saved: {tone: 'brand', icon: mdiCheck},
  withdrawn: {tone: 'neutral', icon: mdiEyeOffOutline},
};

export default function ReportStateBadge({state}: {state: ReportState}) {
  const {t} = useTranslation();

  return <Badge label={t(`report.state.${state}`)} {...STATE_STYLES[state]} />;
}
