/** The server may be mounted below a path prefix. */
const PANORAMA_PATH_PATTERN = /\/media\/panoramas\/\w+\.jpg$/;

/**
 * Loads a panorama into the HTTP cache. Rejects if it is not an image, or if
 * `imageUrl` is outside this server's media path.
 * @param {string} imageUrl
 */
export function loadImage(imageUrl) {
  return new Promise((resolve, reject) => {
    const {origin, pathname} = new URL(imageUrl, location.href);
    if (origin !== location.origin || !PANORAMA_PATH_PATTERN.test(pathname)) {
      throw new Error(`imageUrl is outside the media path: ${imageUrl}`);
    }
    const image = new Image();
    image.onload = resolve;
    image.onerror = reject;
    image.src = imageUrl;
  });
}
