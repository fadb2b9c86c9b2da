/** The tyre's outer and inner edges, and the hub. */
const WHEEL_RADII = [14, 9, 3.5];

function drawWheelCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${52 - radius} 46.5${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/**
 * A wheel on a ramp between two levels, as even-odd path data. It lies on
 * the 108-unit canvas of an adaptive icon, inside the 66-unit safe circle.
 */
export const LOGO_PATH = [
  ...WHEEL_RADII.map(drawWheelCircle),
  'M32 74H40L70 64H76a3 3 0 0 0 0 -6H69L39 68H32a3 3 0 0 0 0 6Z',
].join(' ');

export const CANVAS_SIZE = 108;

/** The part of the canvas that a launcher's mask leaves visible. */
export const VISIBLE_SIZE = 72;
