// prettier-ignore
export const SHAPES = {
  straight: [[0, 0], [0, 400]],
  rightTurn: [[0, 0], [0, 100], [100, 100]],
  /** A left turn 35 m after a right turn. */
  dogleg: [[0, 0], [0, 100], [35, 100], [35, 200]],
  /** A left turn 9 m after a right turn. */
  shortDogleg: [[0, 0], [0, 100], [9, 100], [9, 200]],
  longRightTurn: [[0, 0], [0, 1000], [500, 1000]],
  /** Three legs, 8 m apart. */
  switchback: [[0, 0], [0, 60], [8, 60], [8, 0], [16, 0], [16, 60]],
  /** Ends 8 m east of the middle of its first leg. */
  narrowLoop: [[0, 0], [0, 200], [60, 200], [60, 100], [8, 100]],
  /** Ends 22 m east of the middle of its first leg. */
  wideLoop: [[0, 0], [0, 200], [60, 200], [60, 100], [22, 100]],
  /** Has a vertex 10 m before its end. */
  straightWithVertex: [[0, 0], [0, 90], [0, 100]],
};
