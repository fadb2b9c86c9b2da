import type {Map as MapLibreMap} from 'maplibre-gl';
import {
  type ComponentProps,
  memo,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type {MapViewProps} from '@/services/map';

import {createMap} from './createMap';
import MapContent from './MapContent';

interface MapLibreViewProps extends MapViewProps {
  /** Receives the map once its style has loaded. */
  ref?: Ref<MapLibreMap | null>;
}

/** The map of a covered screen keeps its last props, so that it does not redraw. */
const PausableMapContent = memo<
  ComponentProps<typeof MapContent> & {isPaused: boolean}
>(
  props => <MapContent {...props} />,
  (_previousProps, nextProps) => nextProps.isPaused,
);

export default function MapLibreView({ref, ...props}: MapLibreViewProps) {
  const {colorScheme, language} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const [isHidden, setIsHidden] = useState(false);
  useImperativeHandle<MapLibreMap | null, MapLibreMap | null>(
    ref,
    () => loadedMap,
    [loadedMap],
  );

  const reportError = useEffectEvent((error: unknown) => {
    console.warn('The map failed to load.', error);
    props.onLoadError();
  });

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    let map: MapLibreMap;
    try {
      map = createMap(containerRef.current, {colorScheme, language});
    } catch (error) {
      // The browser has no WebGL. Like any load error, this follows mounting.
      queueMicrotask(() => reportError(error));
      return;
    }
    map.on('error', ({error}) => reportError(error));
    map.once('style.load', () => setLoadedMap(map));
    const observer = new ResizeObserver(([{contentRect}]) => {
      setIsHidden(contentRect.height === 0);
      if (contentRect.height > 0) {
        map.resize();
      }
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      setLoadedMap(null);
      map.remove();
    };
  }, [colorScheme, language]);

  return (
    <>
      <div
        ref={containerRef}
        aria-hidden
        style={{position: 'absolute', inset: 0}}
      />
      {loadedMap && (
        <PausableMapContent map={loadedMap} isPaused={isHidden} {...props} />
      )}
    </>
  );
}
