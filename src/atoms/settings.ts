import {
  DEFAULT_WHEELCHAIR_LIMITS,
  facilityCategorySchema,
  languageSchema,
  type TravelMode,
  travelModeSchema,
  wheelchairLimitsSchema,
} from '@evenway/contract';
import {atom} from 'jotai';
import {z} from 'zod';

import {LARGE_TEXT_SCALE} from '@/constant/theme';

import {servicesAtom} from './services';
import {createStoredAtom} from './storedAtoms';

export const MIN_VOICE_RATE = 0.5;
export const MAX_VOICE_RATE = 2;

export const voiceRateAtom = createStoredAtom(
  'settings/voiceRate',
  z.number().min(MIN_VOICE_RATE).max(MAX_VOICE_RATE),
  () => 1,
);

export const defaultModeAtom = createStoredAtom<TravelMode>(
  'settings/defaultMode',
  travelModeSchema,
  () => 'wheelchair',
);

export const largeTextAtom = createStoredAtom(
  'settings/largeText',
  z.boolean(),
  () => false,
);

export const textScaleAtom = atom(get =>
  get(largeTextAtom) ? LARGE_TEXT_SCALE : 1,
);

export const languageAtom = createStoredAtom(
  'settings/language',
  languageSchema,
  get => get(servicesAtom).locale.getDeviceLanguage(),
);

/** An empty list shows all categories. */
export const filterCategoriesAtom = createStoredAtom(
  'settings/filterCategories',
  z.array(facilityCategorySchema),
  () => [],
);

export const wheelchairLimitsAtom = createStoredAtom(
  'settings/wheelchairLimits',
  wheelchairLimitsSchema,
  () => DEFAULT_WHEELCHAIR_LIMITS,
);
