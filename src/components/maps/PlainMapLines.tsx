import {toLatLon} from '@evenway/contract';
import {memo} from 'react';
import Svg, {Circle, Polyline} from 'react-native-svg';

import {getOverlayStyle} from '@/constant/mapStyle';
import type {MapViewProps} from '@/services/map';
import type {PlainProjection} from '@/utils/plainProjection';

interface PlainMapLinesProps extends Pick<
  MapViewProps,
  'ring' | 'routeLines' | 'colorScheme'
> {
  projection: PlainProjection;
}

function PlainMapLines({
  projection,
  ring,
  routeLines = [],
  colorScheme,
}: PlainMapLinesProps) {
  const style = getOverlayStyle(colorScheme);
  const ringCentre = ring && projection.toPixel(ring.centre);
  const linesInDrawOrder = [...routeLines].sort(
    (a, b) => Number(a.isSelected) - Number(b.isSelected),
  );

  return (
    <Svg width="100%" height="100%" pointerEvents="none">
      {ringCentre ? (
        <Circle
          cx={ringCentre.x}
          cy={ringCentre.y}
          r={ring.radiusM / projection.metresPerPx}
          fill={style.ring.fillColor}
          stroke={style.ring.color}
          strokeWidth={style.ring.width}
        />
      ) : null}
      {linesInDrawOrder.map(({id, geometry, isSelected}) => {
        const {color, width} = isSelected
          ? style.selectedRoute
          : style.alternativeRoute;
        const pixels = geometry.map(coordinate =>
          projection.toPixel(toLatLon(coordinate)),
        );
        return (
          <Polyline
            key={id}
            points={pixels.map(({x, y}) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}

export default memo(PlainMapLines);
