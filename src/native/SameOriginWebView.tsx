import {useImperativeHandle, useRef} from 'react';
import {WebView} from 'react-native-webview';

import type {WebViewProps} from '@/services/webView';

/** The library opens any URL outside its whitelist in another app. */
const ALL_ORIGINS = ['*'];

/**
 * iOS sends orientation events only after this call, which needs a user gesture.
 * WebKit counts an injected script as one, and our patch grants the request.
 */
const REQUEST_ORIENTATION_SCRIPT =
  'window.DeviceOrientationEvent?.requestPermission?.()';

/** Returns the scheme and authority, which precede the third slash. */
function getOrigin(url: string): string {
  return url.split('/', 3).join('/').toLowerCase();
}

export default function SameOriginWebView({
  ref,
  url,
  title,
  onMessage,
  onError,
}: WebViewProps) {
  const webViewRef = useRef<WebView<object>>(null);

  function runScript(script: string) {
    // iOS reports an error if the last value cannot be serialised.
    webViewRef.current?.injectJavaScript(`${script}; true;`);
  }

  useImperativeHandle(
    ref,
    () => ({
      // The library's own `postMessage` targets `document` on Android.
      postMessage: data =>
        runScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({data})}))`,
        ),
    }),
    [],
  );

  return (
    <WebView<object>
      ref={webViewRef}
      source={{uri: url}}
      accessibilityLabel={title}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request =>
        getOrigin(request.url) === getOrigin(url)
      }
      // Without a handler, Android opens a new window in the browser.
      onOpenWindow={() => {}}
      onLoad={() => runScript(REQUEST_ORIENTATION_SCRIPT)}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      allowsLinkPreview={false}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
    />
  );
}
