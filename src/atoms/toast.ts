import {atom} from 'jotai';
import Toast from 'react-native-root-toast';

import {getTextStyle, PALETTES} from '@/constant/theme';

import {servicesAtom} from './services';
import {textScaleAtom} from './settings';

/** Clears the tab bar and any pinned action. */
const BOTTOM_OFFSET = -120;

/** Shows a short notice, and announces it to the screen reader. */
export const showToastAtom = atom(null, (get, _set, message: string) => {
  get(servicesAtom).screenReader.announce(message);
  Toast.show(message, {
    duration: Toast.durations.LONG,
    position: BOTTOM_OFFSET,
    animation: false,
    shadow: false,
    opacity: 1,
    backgroundColor: PALETTES.dark['surface-pressed'],
    textColor: PALETTES.dark.content,
    textStyle: getTextStyle('label', get(textScaleAtom)),
    containerStyle: {
      borderRadius: 12,
      paddingHorizontal: 20,
      paddingVertical: 14,
    },
  });
});
