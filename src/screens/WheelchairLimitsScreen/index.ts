export {default} from './WheelchairLimitsScreen';
