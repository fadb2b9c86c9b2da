import {useAtomValue} from 'jotai';

import {servicesAtom} from '@/atoms/services';
import type {Services} from '@/services';

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
