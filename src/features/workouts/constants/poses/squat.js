import { BAND_UNDER_FEET, CHAIR, createWall, createWorktop, LEG_PRESS_MACHINE, ONE_DUMBBELL } from './props';
import {
  BACK_ON_WALL,
  FORWARD_ARM,
  HALF_SQUAT,
  HAND_ON_HIP,
  HAND_ON_WORKTOP,
  SEATED,
  SEATED_LEG,
  STANDING,
  STANDING_AT_WORKTOP,
} from './stances';

const DEEP_SQUAT = { ...STANDING, pelvis: [-23, 46], lean: 34 };
const SPLIT_STANCE = { arm: HAND_ON_HIP, leg: { to: [28, 7] }, farLeg: { to: [-40, 17], footAngle: 35 } };
const RECLINED = { pelvis: [0, 46], lean: -32, arm: { to: [2, 42] } };

export const SQUAT_SCENES = {
  sit_to_stand: {
    props: CHAIR,
    thumbnail: 'start',
    start: { ...SEATED, pelvis: [4, 46], lean: 22, arm: FORWARD_ARM },
    end: { ...SEATED, pelvis: [36, 79], arm: FORWARD_ARM },
  },
  supported_squat: {
    props: createWorktop(32),
    start: STANDING_AT_WORKTOP,
    end: { ...HALF_SQUAT, pelvis: [-24, 60], lean: 22, arm: HAND_ON_WORKTOP },
  },
  bodyweight_squat: { start: STANDING, end: { ...DEEP_SQUAT, arm: FORWARD_ARM } },
  split_squat: { start: { ...SPLIT_STANCE, pelvis: [0, 72] }, end: { ...SPLIT_STANCE, pelvis: [-4, 50] } },
  jump_squat: {
    start: { ...HALF_SQUAT, arm: { angles: [-45, -35] } },
    end: {
      pelvis: [0, 104],
      arm: { angles: [125, 145] },
      leg: { angles: [3, -6], footAngle: 35 },
      arrows: [{ from: [24, 8], angle: 180 }],
    },
  },
  wall_sit: {
    props: createWall(-15),
    start: { ...BACK_ON_WALL, pelvis: [0, 70], leg: { to: [34, 7] } },
    end: { ...SEATED, leg: { to: [34, 7] } },
  },
  shallow_wall_slide: {
    props: createWall(-15),
    start: BACK_ON_WALL,
    end: { ...BACK_ON_WALL, pelvis: [0, 65], arrows: [{ from: [28, 112], angle: 0 }] },
  },
  seated_leg_extension: {
    props: CHAIR,
    start: SEATED,
    end: { ...SEATED, leg: { angles: [86, 88], footAngle: 170 }, farLeg: SEATED_LEG },
  },
  band_squat: {
    heldProps: BAND_UNDER_FEET,
    thumbnail: 'start',
    start: { ...HALF_SQUAT, arm: { angles: [15, 35] } },
    end: { ...STANDING, arm: { angles: [10, 35] } },
  },
  goblet_squat: {
    dumbbells: [{ joint: 'hand', angle: 0 }],
    start: { ...STANDING, arm: { angles: [12, 140] } },
    end: { ...DEEP_SQUAT, arm: { angles: [12, 130] } },
  },
  dumbbell_squat: { dumbbells: ONE_DUMBBELL, start: STANDING, end: HALF_SQUAT },
  leg_press: {
    props: LEG_PRESS_MACHINE,
    start: { ...RECLINED, leg: { to: [48, 60], footAngle: 190 }, props: [['pad', [62, 40], [54, 86]]] },
    end: { ...RECLINED, leg: { to: [68, 64], footAngle: 190 }, props: [['pad', [82, 44], [74, 90]]] },
  },
};
