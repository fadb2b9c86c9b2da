import {
  type Bounds,
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
} from '@evenway/contract';
import type {GeoTIFFImage} from 'geotiff';

import {createFileError, OperatorError} from '../../errors';

export interface ElevationRaster {
  /** The longer side of a cell. */
  cellSizeM: number;
  /** Interpolates between cell centres. Returns NaN where the raster has no data. */
  getElevationM(point: LatLon): number;
}

const PROJECTED_MODEL_TYPE = 1;
const PIXEL_IS_POINT_RASTER_TYPE = 2;
/** Some files mark a void with a value such as -32768 and declare no nodata value. */
const MIN_ELEVATION_M = -500;

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the column and row of `point`, which are whole numbers at a cell's centre. */
function getPixelTransform(image: GeoTIFFImage) {
  const [originLon, originLat] = image.getOrigin();
  const [lonStep, latStep] = image.getResolution();
  const centreOffset =
    image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT_RASTER_TYPE
      ? 0
      : 0.5;
  return ({lat, lon}: LatLon) => ({
    column: (lon - originLon) / lonStep - centreOffset,
    row: (lat - originLat) / latStep - centreOffset,
  });
}

function interpolateCells(
  cells: Float32Array,
  width: number,
  column: number,
  row: number,
): number {
  const x = clamp(column, 0, width - 1);
  const y = clamp(row, 0, cells.length / width - 1);
  if (Math.abs(x - column) > 0.5 || Math.abs(y - row) > 0.5) {
    return NaN;
  }
  const [upper, lower] = [Math.floor(y), Math.ceil(y)].map(
    rowIndex =>
      cells[rowIndex * width + Math.floor(x)] * (1 - (x % 1)) +
      cells[rowIndex * width + Math.ceil(x)] * (x % 1),
  );
  return upper * (1 - (y % 1)) + lower * (y % 1);
}

async function readWindow(
  image: GeoTIFFImage,
  bounds: Bounds,
  filePath: string,
): Promise<ElevationRaster> {
  if (image.getGeoKeys()?.GTModelTypeGeoKey === PROJECTED_MODEL_TYPE) {
    throw new OperatorError(
      `${filePath} uses projected coordinates. Convert it to latitude and longitude first: gdalwarp -t_srs EPSG:4326 -r bilinear IN.tif OUT.tif`,
    );
  }
  const toPixel = getPixelTransform(image);
  const first = toPixel({lat: bounds.north, lon: bounds.west});
  const last = toPixel({lat: bounds.south, lon: bounds.east});
  const left = Math.max(0, Math.floor(first.column));
  const top = Math.max(0, Math.floor(first.row));
  const right = Math.min(image.getWidth(), Math.ceil(last.column) + 1);
  const bottom = Math.min(image.getHeight(), Math.ceil(last.row) + 1);
  if (left >= right || top >= bottom) {
    throw new OperatorError(`${filePath} covers no part of the city.`);
  }
  const values = await image.readRasters({
    window: [left, top, right, bottom],
    samples: [0],
    interleave: true,
  });
  const noData = image.getGDALNoData();
  const cells = new Float32Array(values).map(value =>
    value === noData || value < MIN_ELEVATION_M ? NaN : value,
  );
  const [lonStep, latStep] = image.getResolution();
  return {
    cellSizeM: Math.max(
      Math.abs(lonStep) * getMetresPerDegreeLon(bounds.south),
      Math.abs(latStep) * METRES_PER_DEGREE_LAT,
    ),
    getElevationM(point) {
      const {column, row} = toPixel(point);
      return interpolateCells(cells, right - left, column - left, row - top);
    },
  };
}

/** Reads the part of a GeoTIFF of elevations in metres that covers `bounds`. */
export async function readElevationRaster(
  filePath: string,
  bounds: Bounds,
): Promise<ElevationRaster> {
  // Loaded on demand, since neither the server nor most imports need it.
  const {fromFile} = await import('geotiff');
  try {
    const file = await fromFile(filePath);
    try {
      return await readWindow(await file.getImage(), bounds, filePath);
    } finally {
      await file.close();
    }
  } catch (error) {
    throw error instanceof OperatorError
      ? error
      : createFileError(`${filePath} as a GeoTIFF`, error);
  }
}
