import {
  BAND_UNDER_FEET,
  CABLE_ROW_MACHINE,
  createWall,
  createWorktop,
  mirrorArrow,
  ONE_DUMBBELL,
  PULLDOWN_MACHINE,
  WALL_BEHIND,
} from './props';
import { HINGED, SEATED, STAGGERED, STANDING, STANDING_FRONT } from './stances';

const ELBOW_BACK = { angles: [-48, 80] };
const ROWED_ARM = { angles: [-95, 5] };
const CURLED_ARM = { angles: [10, 130] };
const LEANING_ON_WORKTOP = {
  pelvis: [-26, 75],
  lean: 52,
  farArm: { to: [56, 93] },
  leg: { to: [-44, 7] },
  farLeg: { to: [-14, 7] },
};
const PRONE = { pelvis: [0, 11], lean: 90, headTilt: -7, leg: { angles: [-84, -90], footAngle: -85 } };

export const PULL_SCENES = {
  wall_elbow_press: {
    props: createWall(-44),
    start: { ...STANDING, pelvis: [-17, 77], lean: -14, headTilt: 14, arm: { angles: [-14, 90] } },
    end: {
      ...STANDING,
      pelvis: [-8, 79],
      lean: -6,
      arm: { angles: [-55, 90] },
      arrows: [{ from: [8, 122], angle: 90 }],
    },
  },
  shoulder_blade_squeeze: {
    start: { ...STANDING, arm: { angles: [18, 90] } },
    end: { ...STANDING, arm: ELBOW_BACK, arrows: [{ from: [-30, 107], angle: -90 }] },
  },
  wall_angel: {
    view: 'front',
    props: WALL_BEHIND,
    start: { ...STANDING_FRONT, arm: { angles: [130, 165] } },
    end: { ...STANDING_FRONT, arm: { angles: [48, 165] }, arrows: mirrorArrow([38, 94], 0) },
  },
  prone_back_raise: {
    start: { ...PRONE, arm: { angles: [-80, -88] } },
    end: {
      ...PRONE,
      lean: 74,
      headTilt: 4,
      arm: { angles: [-98, -100] },
      arrows: [{ from: [40, 44], angle: 180 }],
    },
  },
  band_row: {
    props: [...createWall(88), ['band', [84, 102], 'hand']],
    start: { ...STAGGERED, arm: { angles: [64, 72] } },
    end: { ...STAGGERED, arm: ELBOW_BACK },
  },
  band_pull_apart: {
    view: 'front',
    heldProps: [['band', 'farHand', 'hand']],
    start: { ...STANDING_FRONT, arm: { angles: [70, -62] } },
    end: { ...STANDING_FRONT, arm: { angles: [62, 70] } },
  },
  band_curl: {
    heldProps: BAND_UNDER_FEET,
    start: { ...STANDING, arm: { angles: [6, 26] } },
    end: { ...STANDING, arm: CURLED_ARM },
  },
  one_arm_row: {
    props: createWorktop(50),
    dumbbells: ONE_DUMBBELL,
    start: { ...LEANING_ON_WORKTOP, arm: { angles: [6, 8] } },
    end: { ...LEANING_ON_WORKTOP, arm: ROWED_ARM },
  },
  bent_over_row: { dumbbells: ONE_DUMBBELL, start: HINGED, end: { ...HINGED, arm: ROWED_ARM } },
  dumbbell_curl: {
    dumbbells: ONE_DUMBBELL,
    start: STANDING,
    end: { ...STANDING, arm: CURLED_ARM, dumbbells: [{ joint: 'hand', angle: 40 }] },
  },
  lat_pulldown: {
    props: PULLDOWN_MACHINE,
    thumbnail: 'start',
    start: { ...SEATED, lean: -8, arm: { to: [24, 135] } },
    end: { ...SEATED, lean: -12, arm: { to: [14, 88] }, arrows: [{ from: [36, 112], angle: 0 }] },
  },
  seated_cable_row: {
    props: CABLE_ROW_MACHINE,
    start: { ...SEATED, arm: { to: [50, 73] }, leg: { to: [61, 18], footAngle: 166 } },
    end: { ...SEATED, arm: { to: [10, 70] }, leg: { to: [61, 18], footAngle: 166 } },
  },
};
