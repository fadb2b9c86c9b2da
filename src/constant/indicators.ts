import type {AccessValue, FacilityStatus} from '@evenway/contract';
import {
  mdiAlert,
  mdiCheckCircle,
  mdiCloseCircle,
  mdiHelpCircleOutline,
  mdiMinusCircle,
  mdiWrench,
} from '@mdi/js';

import type {Tone} from './tones';

/** Each value has its own icon, so that colour never carries the meaning alone. */
interface Indicator {
  tone: Tone;
  icon: string;
}

export const ACCESS_INDICATORS: Record<AccessValue, Indicator> = {
  yes: {tone: 'positive', icon: mdiCheckCircle},
  limited: {tone: 'caution', icon: mdiAlert},
  no: {tone: 'negative', icon: mdiCloseCircle},
  unknown: {tone: 'neutral', icon: mdiHelpCircleOutline},
};

export const STATUS_INDICATORS: Record<FacilityStatus, Indicator> = {
  open: ACCESS_INDICATORS.yes,
  under_repair: {tone: 'caution', icon: mdiWrench},
  closed: {tone: 'negative', icon: mdiMinusCircle},
  unknown: ACCESS_INDICATORS.unknown,
};
