export {default} from './PlaceDetailScreen';
