import { movePoint, solveSegmentAngles } from './geometry';

const UP_ANGLE = 180;
const FORWARD_ANGLE = 90;

const TORSO_LENGTH = 46;
const HEAD_TO_NOSE_LENGTH = 11;
const ARM = { segmentLength: 27, bendSign: -1 };
const LEG = { segmentLength: 36, bendSign: 1 };

/** Offsets are from the spine. `farSign` is -1 where the far limbs are mirrored. */
const VIEWS = {
  side: { shoulderOffset: 0, hipOffset: 0, neckLength: 25, footLength: 12, farSign: 1 },
  front: { shoulderOffset: 15, hipOffset: 8, neckLength: 21, footLength: 5, farSign: -1 },
};

/** Returns the root, middle and end joints of `limb`, mirrored when `sign` is -1. */
function solveLimb({ root, limb, sign, segmentLength, bendSign }) {
  const [upperAngle, lowerAngle] =
    limb.angles ??
    solveSegmentAngles({ root: [sign * root[0], root[1]], target: limb.to, segmentLength, bendSign });
  const middle = movePoint(root, sign * upperAngle, segmentLength);
  return [root, middle, movePoint(middle, sign * lowerAngle, segmentLength)];
}

/**
 * Returns the position of every joint by name.
 *
 * @param {import('../../constants/poses').Pose} pose
 * @param {'side'|'front'} view
 */
export function solveJoints(pose, view) {
  const { pelvis, lean = 0, headTilt = 0, shrug = 0, arm, farArm = arm, leg, farLeg = leg } = pose;
  const { shoulderOffset, hipOffset, neckLength, footLength, farSign } = VIEWS[view];
  const neck = movePoint(pelvis, UP_ANGLE - lean, TORSO_LENGTH);
  const head = movePoint(neck, UP_ANGLE - lean - headTilt, neckLength);
  const nose = movePoint(head, FORWARD_ANGLE - lean - headTilt, HEAD_TO_NOSE_LENGTH);
  const shoulderCenter = movePoint(neck, UP_ANGLE - lean, shrug);

  const solveArm = (limb, sign) => {
    const root = movePoint(shoulderCenter, FORWARD_ANGLE - lean, sign * shoulderOffset);
    return solveLimb({ root, limb, sign, ...ARM });
  };
  const solveLeg = (limb, sign) => {
    const joints = solveLimb({
      root: movePoint(pelvis, FORWARD_ANGLE, sign * hipOffset),
      limb,
      sign,
      ...LEG,
    });
    return [...joints, movePoint(joints.at(-1), sign * (limb.footAngle ?? FORWARD_ANGLE), footLength)];
  };

  const [shoulder, elbow, hand] = solveArm(arm, 1);
  const [farShoulder, farElbow, farHand] = solveArm(farArm, farSign);
  const [hip, knee, ankle, toe] = solveLeg(leg, 1);
  const [farHip, farKnee, farAnkle, farToe] = solveLeg(farLeg, farSign);
  const nearJoints = { shoulder, elbow, hand, hip, knee, ankle, toe };
  const farJoints = { farShoulder, farElbow, farHand, farHip, farKnee, farAnkle, farToe };
  return { pelvis, neck, head, nose, ...nearJoints, ...farJoints };
}
