export {default} from './PlacePickerScreen';
