export {default} from './NearbyScreen';
