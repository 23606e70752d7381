export function createWall(x) {
  return [['pad', [x, 3], [x, 168]]];
}

/** A hand rests on it at y = 93. */
export function createWorktop(left) {
  const [center, right] = [left + 22, left + 44];
  return [
    ['panel', [left + 2, 2], [left + 2, 84], [right - 2, 84], [right - 2, 2], [left + 2, 2]],
    ['seam', [left + 1, 62], [right - 1, 62]],
    ['seam', [center, 62], [center, 1]],
    ['frame', [center - 5, 71], [center + 5, 71]],
    ['frame', [center - 6, 50]],
    ['frame', [center + 6, 50]],
    ['pad', [left, 84], [right, 84]],
  ];
}

function createWeightStack(x) {
  return [['frame', [x, 2], [x, 170]], ...[8, 18, 28].map((y) => ['pad', [x - 8, y], [x + 8, y]])];
}

export const ONE_DUMBBELL = [{ joint: 'hand' }];
export const TWO_DUMBBELLS = [{ joint: 'farHand' }, { joint: 'hand' }];
export const BAND_UNDER_FEET = [['band', [6, 1], 'hand']];

/** For a front view. */
export const WALL_BEHIND = [['panel', [-62, 2], [-62, 184], [62, 184], [62, 2], [-62, 2]]];
export const CHAIR = [
  ['frame', [-16, 2], [-16, 84]],
  ['frame', [-16, 33], [22, 33], [22, 2]],
];
/** Leaves room behind a figure that sits at the front of the seat. */
export const DEEP_CHAIR = [
  ['frame', [-34, 2], [-34, 84]],
  ['frame', [-34, 33], [12, 33], [12, 2]],
];
export const BENCH = [
  ['frame', [-66, 2], [-66, 31]],
  ['frame', [0, 2], [0, 31]],
  ['pad', [-80, 31], [10, 31]],
];

const MACHINE_SEAT = [
  ['frame', [2, 2], [2, 31]],
  ['frame', [-14, 2], [18, 2]],
  ['pad', [-14, 31], [20, 31]],
];

export const EXERCISE_BIKE = [
  ['flywheel', [52, 26]],
  ['frame', [-14, 2], [72, 2]],
  ['frame', [0, 66], [22, 28], [14, 2]],
  ['frame', [22, 28], [52, 26], [64, 96], [56, 104]],
  ['frame', 'farAnkle', [22, 28], 'ankle'],
  ['pad', [-12, 66], [8, 66]],
];
export const LEG_PRESS_MACHINE = [
  ['frame', [-34, 2], [88, 2]],
  ['frame', [-26, 2], [-26, 56]],
  ['frame', [4, 2], [4, 28], [84, 42], [84, 2]],
  ['pad', [-46, 88], [-10, 31], [12, 31]],
];
export const LEG_CURL_MACHINE = [
  ['frame', [-20, 2], [36, 2]],
  ['frame', [4, 2], [4, 47]],
  ['pad', [-24, 112], [-14, 47], [24, 47]],
];
export const CHEST_PRESS_MACHINE = [
  ...createWeightStack(-32),
  ...MACHINE_SEAT,
  ['pad', [-15, 40], [-15, 104]],
  ['frame', [-32, 170], [34, 170], 'hand'],
];
export const HIGH_CABLE_MACHINE = [
  ...createWeightStack(56),
  ['frame', [56, 170], [32, 170]],
  ['cable', [32, 168], 'hand'],
  ['roller', [32, 168]],
];
export const CABLE_ROW_MACHINE = [
  ...createWeightStack(88),
  ...MACHINE_SEAT,
  ['pad', [70, 6], [76, 32]],
  ['cable', [86, 70], 'hand'],
  ['roller', [86, 70]],
];
export const PULLDOWN_MACHINE = [
  ...createWeightStack(72),
  ...MACHINE_SEAT,
  ['frame', [72, 170], [24, 170]],
  ['cable', [24, 168], 'hand'],
  ['roller', [24, 168]],
  ['roller', [30, 57]],
  ['roller', 'hand'],
];

/** Returns an arrow and its reflection, for a front view. */
export function mirrorArrow([x, y], angle) {
  return [1, -1].map((sign) => ({ from: [sign * x, y], angle: sign * angle }));
}
