import {useAtom, useSetAtom} from 'jotai';

import {facilityViewAtom, searchCentreAtom} from '@/atoms/anchor';
import AreaLayout from '@/components/area/AreaLayout';
import CategoryChips from '@/components/CategoryChips';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {useSearchedPlace} from '@/hooks/useSearchedPlace';

import SearchLauncher from './components/SearchLauncher';
import {useFacilityResults} from './hooks/useFacilityResults';
import {useInitialPermissionPrompt} from './hooks/useInitialPermissionPrompt';
import {useOfflineRestore} from './hooks/useOfflineRestore';
import {usePlaceSheet} from './hooks/usePlaceSheet';
import PlaceActions from './sections/PlaceActions';
import PlaceSheet from './sections/PlaceSheet';

export default function MapScreen() {
  useInitialPermissionPrompt();
  useOfflineRestore();
  const [view, setView] = useAtom(facilityViewAtom);
  const setSearchCentre = useSetAtom(searchCentreAtom);
  const {results, categoryCounts, query} = useFacilityResults();
  const place = useSearchedPlace();
  const {titleRef, searchFieldRef, closeSheet} = usePlaceSheet();
  // The sheet's counts are the same filters, so a short screen omits the chips.
  const omitsChips = useIsCompactHeight() && place && view === 'map';

  return (
    <AreaLayout
      view={view}
      results={results}
      query={query}
      field={<SearchLauncher ref={searchFieldRef} placeName={place?.name} />}
      filters={
        omitsChips ? null : <CategoryChips isFloating={view === 'map'} />
      }
      mapPanel={
        place && (
          <PlaceSheet
            place={place}
            results={results}
            categoryCounts={categoryCounts}
            titleRef={titleRef}
            onClose={closeSheet}
          />
        )
      }
      listActions={place && <PlaceActions place={place} />}
      onViewChange={setView}
      onSearchArea={centre => setSearchCentre({kind: 'area', ...centre})}
      onFollowUser={() => setSearchCentre(null)}
    />
  );
}
