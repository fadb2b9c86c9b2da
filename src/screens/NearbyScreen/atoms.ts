import {DEFAULT_RADIUS_M, type ServiceType} from '@evenway/contract';
import {atom} from 'jotai';

import type {AccessFeature} from '@/models/placeText';

export const nearbyRadiusAtom = atom(DEFAULT_RADIUS_M);

/** An empty list shows all types. */
export const serviceTypesAtom = atom<ServiceType[]>([]);

/** A listed place has `yes` for each of these. */
export const requiredFeaturesAtom = atom<AccessFeature[]>([]);
