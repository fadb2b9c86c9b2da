import type {Ref} from 'react';

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` on the page's `window`. */
  postMessage(data: string): void;
}

/** A web page that fills its parent. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  url: string;
  /** The accessible name. */
  title: string;
  /**
   * Receives what the page sends through
   * `(window.ReactNativeWebView ?? window.parent).postMessage`.
   */
  onMessage: (data: string) => void;
  /** Called when `url` fails to load. */
  onError: () => void;
}
