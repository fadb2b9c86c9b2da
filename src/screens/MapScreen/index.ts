export {default} from './MapScreen';
