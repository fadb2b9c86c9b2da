import {AccessibilityInfo} from 'react-native';

import type {ScreenReaderService} from '@/services/device';

export const screenReader: ScreenReaderService = {
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
  moveFocus: element =>
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
