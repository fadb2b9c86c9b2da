import {useStore} from 'jotai';
import {useState} from 'react';

import {locationFixAtom} from '@/atoms/location';
import {draftsAtom, reportsAtom} from '@/atoms/reports';
import {useCity} from '@/hooks/useCity';
import type {StackParams} from '@/navigation/params';

import {type FormSource, getFormSource} from '../formSource';
import {getDefaultPosition} from '../pinPosition';

export function useFormSource(params: StackParams['Report']): FormSource {
  const store = useStore();
  const city = useCity().data;

  const [source] = useState(() =>
    getFormSource(params, {
      reports: store.get(reportsAtom),
      drafts: store.get(draftsAtom),
      userPosition: getDefaultPosition(store.get(locationFixAtom), city),
    }),
  );
  return source;
}
