import { createWorktop, DEEP_CHAIR } from './props';
import {
  HAND_ON_HIP_FRONT,
  SEATED,
  SEATED_LEG,
  STANDING,
  STANDING_AT_WORKTOP,
  STANDING_FRONT,
  STANDING_LEG,
} from './stances';

const ONE_LEG_STRAIGHT = { ...SEATED, leg: { to: [61, 7], footAngle: 150 }, farLeg: SEATED_LEG };

export const COOL_DOWN_SCENES = {
  calf_stretch: {
    props: createWorktop(32),
    start: STANDING_AT_WORKTOP,
    end: { ...STANDING_AT_WORKTOP, pelvis: [-14, 71], lean: 22, leg: { to: [-47, 7] }, farLeg: STANDING_LEG },
  },
  seated_hamstring_stretch: {
    props: DEEP_CHAIR,
    start: { ...ONE_LEG_STRAIGHT, arm: { to: [20, 52] } },
    end: { ...ONE_LEG_STRAIGHT, lean: 32, arm: { to: [34, 50] } },
  },
  chest_stretch: {
    start: STANDING,
    end: {
      ...STANDING,
      lean: -4,
      headTilt: -6,
      arm: { angles: [-36, -32] },
      arrows: [{ from: [16, 112], angle: 130 }],
    },
  },
  side_reach: {
    view: 'front',
    start: { ...STANDING_FRONT, arm: HAND_ON_HIP_FRONT, farArm: { angles: [168, 178] } },
    end: { ...STANDING_FRONT, lean: 18, arm: { angles: [35, -60] }, farArm: { angles: [186, 232] } },
  },
  neck_stretch: {
    view: 'front',
    start: STANDING_FRONT,
    end: { ...STANDING_FRONT, headTilt: 26, arrows: [{ from: [26, 164], angle: 40 }] },
  },
  slow_breathing: {
    start: { ...STANDING, lean: -2, arm: { to: [16, 94] }, arrows: [{ from: [38, 146], angle: -95 }] },
    end: { ...STANDING, arm: { to: [10, 92] }, arrows: [{ from: [20, 145], angle: 80 }] },
  },
};
