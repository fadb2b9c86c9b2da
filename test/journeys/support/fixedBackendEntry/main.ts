import {renderPreview} from '../../../../dev/renderPreview';
import {
  createFixedBackend,
  type FixedBackendOptions,
} from '../../../support/fixedBackend';

declare global {
  interface Window {
    /** Set by the `app` fixture before this page loads. */
    fixedBackendOptions: FixedBackendOptions;
  }
}

renderPreview(createFixedBackend(window.fixedBackendOptions));
