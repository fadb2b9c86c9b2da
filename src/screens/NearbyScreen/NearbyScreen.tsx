import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {nearbyDestinationAtom, type ResultView} from '@/atoms/anchor';
import AreaLayout from '@/components/area/AreaLayout';

import {useNearbyResults} from './hooks/useNearbyResults';
import DestinationField from './sections/DestinationField';
import NearbyFilters from './sections/NearbyFilters';

export default function NearbyScreen() {
  const {t} = useTranslation();
  const [view, setView] = useState<ResultView>('list');
  const setDestination = useSetAtom(nearbyDestinationAtom);
  const {results, query} = useNearbyResults();

  return (
    <AreaLayout
      view={view}
      results={results}
      query={query}
      field={<DestinationField name={results.anchor?.name} />}
      filters={<NearbyFilters isFloating={view === 'map'} />}
      onViewChange={setView}
      onSearchArea={centre =>
        setDestination({...centre, name: t('map.pointOnMap')})
      }
      onFollowUser={() => setDestination('my_location')}
    />
  );
}
