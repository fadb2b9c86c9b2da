import type {Place} from '@evenway/contract';
import {memo} from 'react';

import {PLACE_SYMBOLS} from '@/constant/symbols';
import {useLanguage} from '@/hooks/useLanguage';
import {describeAccess, getPlaceFacts} from '@/models/placeText';

import AccessSummary from './AccessSummary';
import ListRow, {type ItemRowProps} from './ListRow';

interface PlaceRowProps extends ItemRowProps {
  place: Place;
  onPress: (place: Place) => void;
}

function PlaceRow({place, onPress, ...props}: PlaceRowProps) {
  const language = useLanguage();

  return (
    <ListRow
      symbol={PLACE_SYMBOLS[place.serviceType]}
      title={place.name}
      facts={getPlaceFacts(place, language)}
      clauses={describeAccess(place.access, language)}
      onPress={() => onPress(place)}
      {...props}>
      <AccessSummary {...place.access} />
    </ListRow>
  );
}

export default memo(PlaceRow);
