import { CHAIR, createWorktop, EXERCISE_BIKE, mirrorArrow } from './props';
import { HAND_ON_WORKTOP, SEATED, SEATED_LEG, STANDING, STANDING_FRONT, STANDING_LEG } from './stances';

const NEAR_ARM_FORWARD = { arm: { angles: [35, 120] }, farArm: { angles: [-45, 10] } };
const FAR_ARM_FORWARD = { arm: NEAR_ARM_FORWARD.farArm, farArm: NEAR_ARM_FORWARD.arm };
const CYCLING = { pelvis: [0, 80], lean: 16, arm: { to: [56, 104] } };

export const WARM_UP_SCENES = {
  march_on_the_spot: {
    start: { ...STANDING, ...FAR_ARM_FORWARD, leg: { angles: [72, -5] }, farLeg: STANDING_LEG },
    end: { ...STANDING, ...NEAR_ARM_FORWARD, farLeg: { angles: [72, -5] } },
  },
  side_step: {
    view: 'front',
    start: { ...STANDING_FRONT, arrows: [{ from: [28, 16], angle: 90 }] },
    end: { pelvis: [0, 74], arm: { angles: [38, 52] }, leg: { to: [33, 7] } },
  },
  seated_march: {
    props: CHAIR,
    start: { ...SEATED, ...FAR_ARM_FORWARD, leg: { angles: [112, 8] }, farLeg: SEATED_LEG },
    end: { ...SEATED, ...NEAR_ARM_FORWARD, farLeg: { angles: [112, 8] } },
  },
  exercise_bike: {
    props: EXERCISE_BIKE,
    start: { ...CYCLING, leg: { to: [26, 46] }, farLeg: { to: [10, 22] } },
    end: { ...CYCLING, leg: { to: [10, 22] }, farLeg: { to: [26, 46] } },
  },
  heel_dig: {
    props: [...createWorktop(-32), ...createWorktop(12)],
    start: { ...STANDING, farArm: HAND_ON_WORKTOP },
    end: {
      ...STANDING,
      pelvis: [-2, 73],
      farArm: HAND_ON_WORKTOP,
      leg: { to: [28, 7], footAngle: 140 },
      farLeg: STANDING_LEG,
    },
  },
  arm_sweep: {
    view: 'front',
    start: { ...STANDING_FRONT, arm: { angles: [28, 30] }, arrows: mirrorArrow([48, 88], 160) },
    end: { ...STANDING_FRONT, arm: { angles: [140, 155] } },
  },
  shoulder_roll: {
    view: 'front',
    start: { ...STANDING_FRONT, shrug: 6, arrows: mirrorArrow([36, 122], 180) },
    end: { ...STANDING_FRONT, arrows: mirrorArrow([36, 136], 0) },
  },
};
