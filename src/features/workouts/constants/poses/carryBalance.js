import { createWorktop, ONE_DUMBBELL } from './props';
import { HAND_ON_HIP_FRONT, STANDING, STANDING_AT_WORKTOP, STANDING_FRONT, STANDING_LEG } from './stances';

const LEADING_LEG = { to: [20, 7], footAngle: 105 };
const TRAILING_LEG = { to: [-24, 13], footAngle: 60 };
const BALANCING = { pelvis: [0, 78], arm: { angles: [25, 45] }, farArm: { angles: [-30, -20] } };

export const CARRY_BALANCE_SCENES = {
  calf_raise: {
    props: createWorktop(32),
    start: STANDING_AT_WORKTOP,
    end: {
      ...STANDING_AT_WORKTOP,
      pelvis: [5, 89],
      leg: { to: [5, 17], footAngle: 35 },
      arrows: [{ from: [-16, 8], angle: 180 }],
    },
  },
  heel_to_toe_stand: {
    props: createWorktop(32),
    start: STANDING_AT_WORKTOP,
    end: { ...STANDING_AT_WORKTOP, pelvis: [-2, 78], leg: { to: [11, 7] }, farLeg: { to: [-14, 7] } },
  },
  single_leg_stand: {
    props: createWorktop(40),
    start: { ...STANDING, arm: { to: [42, 93] } },
    end: {
      ...STANDING,
      arm: { to: [44, 106] },
      leg: { angles: [54, -22], footAngle: 70 },
      farLeg: STANDING_LEG,
    },
  },
  side_leg_raise: {
    view: 'front',
    props: createWorktop(-80),
    start: { ...STANDING_FRONT, farArm: { to: [44, 93] } },
    end: {
      ...STANDING_FRONT,
      arm: HAND_ON_HIP_FRONT,
      farArm: { to: [44, 93] },
      leg: { angles: [35, 35], footAngle: 120 },
      farLeg: STANDING_FRONT.leg,
    },
  },
  heel_to_toe_walk: {
    start: { ...BALANCING, leg: { to: [12, 7] }, farLeg: { to: [-13, 7] } },
    end: {
      ...BALANCING,
      leg: { to: [-13, 7] },
      farLeg: { to: [12, 7] },
      arrows: [{ from: [34, 24], angle: 90 }],
    },
  },
  band_side_step: {
    view: 'front',
    start: {
      pelvis: [0, 78],
      arm: HAND_ON_HIP_FRONT,
      leg: { to: [14, 7] },
      heldProps: [['band', [-21, 52], [21, 52]]],
      arrows: [{ from: [32, 16], angle: 90 }],
    },
    end: {
      pelvis: [0, 71],
      arm: HAND_ON_HIP_FRONT,
      leg: { to: [35, 7] },
      heldProps: [['band', [-32, 51], [32, 51]]],
    },
  },
  farmer_carry: {
    dumbbells: ONE_DUMBBELL,
    start: { ...STANDING, pelvis: [0, 76], leg: LEADING_LEG, farLeg: TRAILING_LEG },
    end: {
      ...STANDING,
      pelvis: [0, 76],
      leg: TRAILING_LEG,
      farLeg: LEADING_LEG,
      arrows: [{ from: [26, 100], angle: 90 }],
    },
  },
  suitcase_carry: {
    view: 'front',
    dumbbells: ONE_DUMBBELL,
    start: { ...STANDING_FRONT, arm: { angles: [18, 14] }, farArm: STANDING_FRONT.arm },
    end: {
      ...STANDING,
      view: 'side',
      pelvis: [0, 76],
      leg: LEADING_LEG,
      farLeg: TRAILING_LEG,
      arrows: [{ from: [26, 100], angle: 90 }],
    },
  },
};
