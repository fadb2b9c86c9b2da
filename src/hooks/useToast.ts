import {useSetAtom} from 'jotai';

import {showToastAtom} from '@/atoms/toast';

export function useToast(): (message: string) => void {
  return useSetAtom(showToastAtom);
}
