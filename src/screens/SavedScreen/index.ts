export {default} from './SavedScreen';
