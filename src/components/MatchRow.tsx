import type {CatalogueItem, Match} from '@/models/distance';

import FacilityRow from './FacilityRow';
import PlaceRow from './PlaceRow';

interface MatchRowProps extends Partial<Match> {
  item: CatalogueItem;
  onPress: (item: CatalogueItem) => void;
}

export default function MatchRow({item, ...props}: MatchRowProps) {
  return 'category' in item ? (
    <FacilityRow facility={item} {...props} />
  ) : (
    <PlaceRow place={item} {...props} />
  );
}
