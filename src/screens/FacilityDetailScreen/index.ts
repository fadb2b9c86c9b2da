export {default} from './FacilityDetailScreen';
