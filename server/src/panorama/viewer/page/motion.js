/**
 * Reports each turn of the device about the vertical axis, in degrees clockwise
 * modulo 360. Pannellum's own control also follows the tilt, so it would show the
 * ground on a phone that is mounted on a wheelchair.
 * @param {(degrees: number) => void} listener
 */
export function watchDeviceTurns(listener) {
  /** @type {number | undefined} */
  let previousHeading;

  window.addEventListener('deviceorientation', ({alpha, beta, gamma}) => {
    if (alpha === null || beta === null || gamma === null) {
      return;
    }
    // As the device is raised upright, gamma's axis becomes the vertical one too.
    const heading = -(alpha + gamma * Math.sin((beta * Math.PI) / 180));
    listener(heading - (previousHeading ?? heading));
    previousHeading = heading;
  });
}
