import {useState} from 'react';

import ScreenFrame from '@/components/ScreenFrame';
import {useAnchor} from '@/hooks/useAnchor';
import type {StackScreenProps} from '@/navigation/params';

import MapPicker from './sections/MapPicker';
import SearchPicker from './sections/SearchPicker';
import {usePickerResult} from './usePickerResult';

export default function PlacePickerScreen({
  route: {params},
}: StackScreenProps<'PlacePicker'>) {
  const anchor = useAnchor();
  const returnResult = usePickerResult();
  const [showsMap, setShowsMap] = useState(false);

  return (
    <ScreenFrame title={params.title}>
      {showsMap && anchor ? (
        <MapPicker
          initialPoint={anchor}
          onPick={returnResult}
          onCancel={() => setShowsMap(false)}
        />
      ) : (
        <SearchPicker
          allowsMyLocation={params.allowsMyLocation}
          onPick={returnResult}
          onOpenMap={anchor && (() => setShowsMap(true))}
        />
      )}
    </ScreenFrame>
  );
}
