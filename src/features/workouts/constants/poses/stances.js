const HANGING_ARM = { angles: [0, 4] };
export const FORWARD_ARM = { angles: [82, 90] };
export const HAND_AT_CHEST = { angles: [8, 142] };
export const HAND_ON_HIP = { angles: [-38, 42] };
/** Rests on `createWorktop(32)`. */
export const HAND_ON_WORKTOP = { to: [36, 93] };
export const HAND_ON_HIP_FRONT = { angles: [40, -38] };
export const STANDING_LEG = { to: [0, 7] };
export const SEATED_LEG = { to: [36, 7] };

export const STANDING = { pelvis: [0, 79], arm: HANGING_ARM, leg: STANDING_LEG };
export const STANDING_FRONT = { pelvis: [0, 79], arm: { angles: [16, 6] }, leg: { to: [11, 7] } };
export const STANDING_AT_WORKTOP = { ...STANDING, arm: HAND_ON_WORKTOP };
/** Leans on `createWall(-15)`. */
export const BACK_ON_WALL = { ...STANDING, pelvis: [0, 74], leg: { to: [25, 7] } };
export const STAGGERED = { ...STANDING, pelvis: [0, 77], leg: { to: [14, 7] }, farLeg: { to: [-16, 7] } };
export const HALF_SQUAT = { ...STANDING, pelvis: [-20, 58], lean: 32 };
export const HINGED = { ...STANDING, pelvis: [-20, 74], lean: 62 };
export const SEATED = { pelvis: [0, 46], arm: { to: [26, 56] }, leg: SEATED_LEG };

export const SUPINE = {
  pelvis: [0, 11],
  lean: -90,
  headTilt: 2,
  arm: { angles: [77, 90] },
  leg: { to: [42, 7] },
};
export const BRIDGE = { ...SUPINE, pelvis: [-5, 32], lean: -117, headTilt: 29 };
