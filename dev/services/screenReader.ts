import type {ScreenReaderService} from '@/services/device';

import {recordOutput} from '../simulator/state';

/** Long enough for a screen reader to queue the text. */
const ANNOUNCEMENT_LIFETIME_MS = 1000;

export function createScreenReaderService(): ScreenReaderService {
  const liveRegion = document.createElement('div');
  liveRegion.className = 'live-region';
  liveRegion.ariaLive = 'polite';
  document.body.append(liveRegion);
  // Screen readers read a closed shadow root, but text locators skip it, so an
  // announcement does not duplicate the visible text that it repeats.
  const announcements = liveRegion.attachShadow({mode: 'closed'});

  return {
    announce(text) {
      const paragraph = document.createElement('p');
      paragraph.textContent = text;
      announcements.append(paragraph);
      setTimeout(() => paragraph.remove(), ANNOUNCEMENT_LIFETIME_MS);
      recordOutput('announcement', text);
    },

    moveFocus(element) {
      if (!(element instanceof HTMLElement)) {
        return;
      }
      if (element.tabIndex < 0) {
        // The attribute makes an element focusable without adding a tab stop.
        element.setAttribute('tabindex', '-1');
      }
      element.focus({preventScroll: true});
    },
  };
}
