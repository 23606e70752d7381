import { CHAIR, createWall, DEEP_CHAIR } from './props';
import { BACK_ON_WALL, HAND_AT_CHEST, SEATED, SEATED_LEG, STANDING, SUPINE } from './stances';

const TABLETOP = { ...SUPINE, arm: { angles: [180, 180] }, leg: { angles: [175, 90], footAngle: 165 } };
const ALL_FOURS = {
  pelvis: [0, 43],
  lean: 71,
  headTilt: 12,
  arm: { to: [44, 5] },
  leg: { angles: [0, -90], footAngle: -88 },
};
const PLANK_ARM = { angles: [0, 90] };

export const CORE_SCENES = {
  wall_brace: {
    props: createWall(-15),
    start: { ...BACK_ON_WALL, pelvis: [9, 75], lean: -11, headTilt: 11, arm: { angles: [24, 24] } },
    end: {
      ...BACK_ON_WALL,
      pelvis: [0, 72],
      arm: { angles: [8, 22] },
      arrows: [{ from: [38, 92], angle: -90 }],
    },
  },
  wall_plank: {
    props: createWall(72),
    start: { pelvis: [38, 79], arm: { angles: [68, 180] }, leg: { to: [38, 7] } },
    end: { ...STANDING, pelvis: [22, 76], lean: 17, headTilt: -10, arm: { angles: [84, 180] } },
  },
  seated_knee_lift: {
    props: CHAIR,
    start: { ...SEATED, arm: { to: [4, 40] } },
    end: {
      ...SEATED,
      arm: { to: [4, 40] },
      leg: { angles: [120, 8] },
      farLeg: SEATED_LEG,
      arrows: [{ from: [34, 78], angle: 180 }],
    },
  },
  seated_lean_back: {
    props: DEEP_CHAIR,
    start: { ...SEATED, arm: HAND_AT_CHEST },
    end: { ...SEATED, lean: -23, arm: { angles: [31, 160] } },
  },
  dead_bug: {
    start: TABLETOP,
    end: {
      ...TABLETOP,
      farArm: { angles: [-118, -114] },
      leg: { angles: [102, 98], footAngle: 170 },
      farLeg: TABLETOP.leg,
    },
  },
  heel_slide: {
    start: SUPINE,
    end: {
      ...SUPINE,
      leg: { to: [72, 7], footAngle: 165 },
      farLeg: SUPINE.leg,
      arrows: [{ from: [56, 36], angle: 90 }],
    },
  },
  bird_dog: {
    start: ALL_FOURS,
    end: {
      ...ALL_FOURS,
      farArm: { angles: [98, 98] },
      leg: { angles: [-90, -90], footAngle: -15 },
      farLeg: ALL_FOURS.leg,
    },
  },
  kneeling_plank: {
    start: { pelvis: [0, 11], lean: 63, arm: PLANK_ARM, leg: { angles: [-84, -90], footAngle: -88 } },
    end: {
      pelvis: [-2, 22],
      lean: 77,
      arm: PLANK_ARM,
      leg: { angles: [-65, -90], footAngle: -88 },
      arrows: [{ from: [-2, 40], angle: 180 }],
    },
  },
  forearm_plank: {
    start: { pelvis: [0, 27], lean: 84, arm: PLANK_ARM, leg: { angles: [-56, -109], footAngle: 10 } },
    end: {
      pelvis: [0, 28],
      lean: 85,
      arm: PLANK_ARM,
      leg: { angles: [-83, -83], footAngle: 10 },
      arrows: [{ from: [-34, 40], angle: 180 }],
    },
  },
};
