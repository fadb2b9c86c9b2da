export {default} from './RouteSetupScreen';
