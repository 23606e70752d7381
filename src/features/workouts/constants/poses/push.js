import {
  BENCH,
  CHAIR,
  CHEST_PRESS_MACHINE,
  createWall,
  createWorktop,
  HIGH_CABLE_MACHINE,
  ONE_DUMBBELL,
  TWO_DUMBBELLS,
} from './props';
import { SEATED, SEATED_LEG, STAGGERED, STANDING, STANDING_FRONT, STANDING_LEG, SUPINE } from './stances';

const ON_WALL = { arm: { to: [72, 114] }, leg: STANDING_LEG };
const ON_INCLINE = { arm: { to: [96, 93] }, leg: { to: [0, 12], footAngle: 65 } };
const ON_KNEES = { arm: { to: [70, 5] } };
const ON_BENCH = { ...SUPINE, pelvis: [0, 46], leg: SEATED_LEG };
const PRESS_DOWN = {
  start: { ...STANDING, lean: 5, arm: { angles: [0, 108] } },
  end: { ...STANDING, lean: 5, arm: { angles: [6, 22] }, arrows: [{ from: [34, 92], angle: 0 }] },
};

export const PUSH_SCENES = {
  wall_push_up: {
    props: createWall(80),
    start: { ...ON_WALL, pelvis: [12, 78], lean: 9 },
    end: { ...ON_WALL, pelvis: [26, 74], lean: 21 },
  },
  incline_push_up: {
    props: createWorktop(94),
    start: { ...ON_INCLINE, pelvis: [30, 78], lean: 24 },
    end: { ...ON_INCLINE, pelvis: [44, 69], lean: 38 },
  },
  kneeling_push_up: {
    thumbnail: 'start',
    start: { ...ON_KNEES, pelvis: [28, 29], lean: 51, leg: { angles: [-52, -118], footAngle: -75 } },
    end: { ...ON_KNEES, pelvis: [35, 16], lean: 75, leg: { angles: [-75, -118], footAngle: -75 } },
  },
  forearm_press: {
    props: createWorktop(24),
    start: { ...STANDING, arm: { angles: [15, 110] } },
    end: {
      ...STANDING,
      pelvis: [-6, 78],
      lean: 28,
      arm: { angles: [20, 90] },
      arrows: [{ from: [52, 122], angle: 0 }],
    },
  },
  seated_press_up: {
    props: CHAIR,
    start: { ...SEATED, lean: 8, arm: { to: [6, 41] } },
    end: {
      ...SEATED,
      pelvis: [0, 53],
      lean: 8,
      shrug: -4,
      arm: { to: [6, 41] },
      arrows: [{ from: [32, 78], angle: 180 }],
    },
  },
  band_chest_press: {
    heldProps: [['band', [-12, 110], 'hand']],
    start: { ...STAGGERED, arm: { angles: [8, 122] } },
    end: { ...STAGGERED, arm: { angles: [76, 82] } },
  },
  band_press_down: { ...PRESS_DOWN, props: [...createWall(52), ['band', [48, 166], 'hand']] },
  dumbbell_floor_press: {
    dumbbells: ONE_DUMBBELL,
    start: { ...SUPINE, arm: { angles: [78, 180] } },
    end: { ...SUPINE, arm: { angles: [174, 178] } },
  },
  dumbbell_shoulder_press: {
    view: 'front',
    dumbbells: TWO_DUMBBELLS,
    start: { ...STANDING_FRONT, arm: { angles: [50, 178] } },
    end: { ...STANDING_FRONT, arm: { angles: [160, 180] } },
  },
  dumbbell_side_raise: {
    view: 'front',
    dumbbells: TWO_DUMBBELLS.map((dumbbell) => ({ ...dumbbell, angle: 0 })),
    start: { ...STANDING_FRONT, arm: { angles: [20, 16] }, dumbbells: TWO_DUMBBELLS },
    end: { ...STANDING_FRONT, arm: { angles: [74, 84] } },
  },
  dumbbell_bench_press: {
    props: BENCH,
    dumbbells: ONE_DUMBBELL,
    start: { ...ON_BENCH, arm: { angles: [70, 185] } },
    end: { ...ON_BENCH, arm: { angles: [174, 178] } },
  },
  machine_chest_press: {
    props: CHEST_PRESS_MACHINE,
    start: { ...SEATED, arm: { to: [22, 84] } },
    end: { ...SEATED, arm: { to: [53, 86] } },
  },
  cable_press_down: { ...PRESS_DOWN, props: HIGH_CABLE_MACHINE },
};
