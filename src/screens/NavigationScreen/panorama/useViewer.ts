import {
  PANORAMA_VIEWER_PATH,
  type PanoramaScene,
  type ViewerCommand,
  viewerEventSchema,
} from '@evenway/contract';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useServices} from '@/hooks/useServices';
import type {WebViewHandle} from '@/services/webView';
import {parseJson} from '@/utils/parseJson';

/** The map takes over after this long, until the image does load. */
const LOAD_TIMEOUT_MS = 8000;

interface SceneOutcome {
  scene: PanoramaScene | undefined;
  status: 'loaded' | 'failed' | 'page_failed';
}

interface ViewerOptions {
  scene: PanoramaScene | undefined;
  nextImageUrl: string | undefined;
  followsMotion: boolean;
}

/** Keeps the viewer page in step with the options, and reports whether `scene` is on show. */
export function useViewer({scene, nextImageUrl, followsMotion}: ViewerOptions) {
  const {backend} = useServices();
  const isAnimated = !useReducedMotion();
  const ref = useRef<WebViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [outcome, setOutcome] = useState<SceneOutcome>();
  const status =
    outcome && outcome.scene === scene ? outcome.status : 'loading';

  const sendCommand = useCallback(
    (command: ViewerCommand) => {
      if (isReady) {
        ref.current?.postMessage(JSON.stringify(command));
      }
    },
    [isReady],
  );

  useEffect(() => {
    sendCommand({type: 'configure', followsMotion, isAnimated});
  }, [sendCommand, followsMotion, isAnimated]);

  useEffect(() => {
    if (scene) {
      sendCommand({type: 'show', ...scene});
    }
  }, [sendCommand, scene]);

  const isLoading = scene !== undefined && status === 'loading';
  useEffect(() => {
    if (nextImageUrl && !isLoading) {
      sendCommand({type: 'preload', imageUrl: nextImageUrl});
    }
  }, [sendCommand, nextImageUrl, isLoading]);

  useEffect(() => {
    if (isLoading) {
      const timer = setTimeout(
        () => setOutcome({scene, status: 'failed'}),
        LOAD_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [scene, isLoading]);

  function handleMessage(data: string) {
    const event = parseJson(data, viewerEventSchema);
    if (event?.type === 'ready') {
      setIsReady(true);
    } else if (event && event.imageUrl === scene?.imageUrl) {
      setOutcome({scene, status: event.type});
    }
  }

  function handleError() {
    setIsReady(false);
    setOutcome({scene, status: 'page_failed'});
  }

  const url = backend.baseUrl + PANORAMA_VIEWER_PATH;
  return {
    isLoading,
    isLoaded: status === 'loaded',
    sendCommand,
    /** Null after the page has failed, so that it mounts afresh for the next scene. */
    webViewProps:
      status === 'page_failed'
        ? null
        : {ref, url, onMessage: handleMessage, onError: handleError},
  };
}
