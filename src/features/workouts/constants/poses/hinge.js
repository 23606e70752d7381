import { BAND_UNDER_FEET, CHAIR, createWall, createWorktop, LEG_CURL_MACHINE, ONE_DUMBBELL } from './props';
import {
  BRIDGE,
  HAND_AT_CHEST,
  HINGED,
  SEATED,
  STANDING,
  STANDING_AT_WORKTOP,
  STANDING_LEG,
  SUPINE,
} from './stances';

const RAISED_LEG = { leg: { angles: [122, 122], footAngle: 195 }, farLeg: SUPINE.leg };
const SEATED_HIGH = { pelvis: [0, 62], lean: -9, arm: { to: [22, 80] } };

export const HINGE_SCENES = {
  glute_bridge: { start: SUPINE, end: { ...BRIDGE, arrows: [{ from: [-8, 50], angle: 180 }] } },
  single_leg_bridge: {
    start: { ...SUPINE, ...RAISED_LEG, leg: { angles: [155, 150], footAngle: 220 } },
    end: { ...BRIDGE, ...RAISED_LEG, arrows: [{ from: [-14, 50], angle: 180 }] },
  },
  wall_hip_hinge: {
    props: createWall(-35),
    start: { ...STANDING, arm: HAND_AT_CHEST },
    end: { ...HINGED, lean: 52, arm: { angles: [-30, 100] } },
  },
  standing_hip_extension: {
    props: createWorktop(32),
    start: STANDING_AT_WORKTOP,
    end: {
      ...STANDING_AT_WORKTOP,
      lean: 5,
      leg: { angles: [-32, -32], footAngle: 62 },
      farLeg: STANDING_LEG,
    },
  },
  standing_leg_curl: {
    props: createWorktop(32),
    start: STANDING_AT_WORKTOP,
    end: { ...STANDING_AT_WORKTOP, leg: { angles: [-5, -95], footAngle: -10 }, farLeg: STANDING_LEG },
  },
  seated_hip_hinge: {
    props: CHAIR,
    start: { ...SEATED, arm: HAND_AT_CHEST },
    end: { ...SEATED, lean: 36, arm: { angles: [-20, 112] } },
  },
  band_deadlift: {
    heldProps: BAND_UNDER_FEET,
    thumbnail: 'start',
    start: HINGED,
    end: { ...STANDING, arm: { angles: [14, 18] } },
  },
  romanian_deadlift: {
    dumbbells: ONE_DUMBBELL,
    start: { ...STANDING, arm: { angles: [10, 12] } },
    end: { ...HINGED, arm: { angles: [-6, -6] } },
  },
  dumbbell_bridge: {
    dumbbells: ONE_DUMBBELL,
    start: { ...SUPINE, arm: { to: [-6, 29] } },
    end: { ...BRIDGE, arm: { to: [-8, 48] }, arrows: [{ from: [-36, 44], angle: 180 }] },
  },
  machine_leg_curl: {
    props: LEG_CURL_MACHINE,
    heldProps: [['roller', [28, 73]]],
    start: {
      ...SEATED_HIGH,
      leg: { angles: [86, 82], footAngle: 165 },
      props: [
        ['frame', 'knee', [68, 41]],
        ['roller', [68, 41]],
      ],
    },
    end: {
      ...SEATED_HIGH,
      leg: { angles: [86, -5] },
      props: [
        ['frame', 'knee', [19, 27]],
        ['roller', [19, 27]],
      ],
      arrows: [{ from: [70, 46], angle: -40 }],
    },
  },
};
