import sharp from 'sharp';

export function createImage(width: number, height: number, colour = 'teal') {
  return sharp({create: {width, height, channels: 3, background: colour}});
}

function formatDegrees(degrees: number): string {
  return `${Math.round(degrees * 1e6)}/1000000 0/1 0/1`;
}

/** Returns a 360° photo inside testCity.osm. A null `heading` omits its tag. */
export function createPanoramaImage({
  lat = 31.2,
  lon = 121.4,
  heading = 90 as number | null,
  date = '2024:05:06 10:00:00',
  width = 1024,
  colour = 'teal',
} = {}) {
  return createImage(width, width / 2, colour).withExif({
    IFD0: {Artist: 'City Survey'},
    IFD2: {DateTimeOriginal: date},
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: formatDegrees(lat),
      GPSLongitudeRef: 'E',
      GPSLongitude: formatDegrees(lon),
      ...(heading === null ? {} : {GPSImgDirection: `${heading}/1`}),
    },
  });
}
