export {default} from './NavigationScreen';
