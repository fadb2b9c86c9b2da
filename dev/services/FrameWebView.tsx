import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

import type {WebViewProps} from '@/services/webView';

import {simulatorStore} from '../simulator/state';
import {isOnlineAtom} from './network';

const FRAME_STYLE = {flex: 1, width: '100%', minHeight: 0, border: 0};

/** An iframe reports no load errors, so `url` is requested separately. */
async function isPageAvailable(url: string): Promise<boolean> {
  if (!simulatorStore.get(isOnlineAtom)) {
    return false;
  }
  const response = await fetch(url, {method: 'HEAD'}).catch(() => null);
  return response?.ok ?? false;
}

export default function FrameWebView({
  ref,
  url,
  title,
  onMessage,
  onError,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const reportError = useEffectEvent(onError);
  const reportMessage = useEffectEvent(onMessage);

  useImperativeHandle(ref, () => ({
    postMessage: data =>
      frameRef.current?.contentWindow?.postMessage(
        data,
        new URL(url, location.href).origin,
      ),
  }));

  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener(
      'message',
      ({source, data}) => {
        if (source === frameRef.current?.contentWindow) {
          reportMessage(data);
        }
      },
      {signal: controller.signal},
    );
    isPageAvailable(url).then(isAvailable => {
      if (!isAvailable && !controller.signal.aborted) {
        reportError();
      }
    });
    return () => controller.abort();
  }, [url]);

  return <iframe ref={frameRef} src={url} title={title} style={FRAME_STYLE} />;
}
