import type {PanoramaScene, Step} from '@evenway/contract';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {useBackendQuery} from '@/hooks/useBackendQuery';

import {currentStepAtom, routeAtom, stepIndexAtom} from '../atoms';
import {placeArrow} from './placeArrow';

function usePanoramaQuery(step: Step | undefined) {
  return useBackendQuery(
    'getPanorama',
    step?.panoramaAvailable ? {lat: step.lat, lon: step.lon} : undefined,
  );
}

/** Looks up the panorama of the current step, and of the next step that has one. */
export function useStepPanorama() {
  const step = useAtomValue(currentStepAtom);
  const laterSteps = useAtomValue(routeAtom).steps.slice(
    useAtomValue(stepIndexAtom) + 1,
  );
  const {data: panorama, isFetching, error} = usePanoramaQuery(step);
  const nextQuery = usePanoramaQuery(
    laterSteps.find(({panoramaAvailable}) => panoramaAvailable),
  );

  const scene = useMemo(
    (): PanoramaScene | undefined =>
      panorama
        ? {imageUrl: panorama.imageUrl, arrow: placeArrow(panorama, step)}
        : undefined,
    [panorama, step],
  );
  return {
    panorama,
    scene,
    nextImageUrl: nextQuery.data?.imageUrl,
    isLoading: panorama === undefined && isFetching && !error,
  };
}
