export {default} from './SearchScreen';
