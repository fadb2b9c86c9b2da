export {default} from './MeScreen';
