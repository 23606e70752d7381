import { calculateAngle, movePoint } from './geometry';
import { solveJoints } from './skeleton';
import { STROKES } from './strokes';

/**
 * @typedef {object} Shape A line with round caps through `points`, or a disc when there is one point.
 * @property {[number, number][]} points
 * @property {number} width
 * @property {string} color
 * @property {boolean} [isFilled] Whether the area that the line encloses is filled.
 */

const MOTION_ARROW_LENGTH = 18;
const ARROWHEAD = { length: 7, angle: 140 };
const DUMBBELL = { halfLength: 10, plateHalfHeight: 4 };

/** Body parts as a stroke name followed by joint names, from back to front. */
const BODY_PARTS = {
  side: {
    trunk: [
      ['farArm', 'farShoulder', 'farElbow', 'farHand'],
      ['farLeg', 'farHip', 'farKnee', 'farAnkle', 'farToe'],
      ['leg', 'hip', 'knee', 'ankle', 'toe'],
      ['torso', 'pelvis', 'neck'],
      ['head', 'head'],
      ['nose', 'nose'],
    ],
    arms: [['arm', 'shoulder', 'elbow', 'hand']],
  },
  front: {
    trunk: [
      ['leg', 'farHip', 'farKnee', 'farAnkle', 'farToe'],
      ['leg', 'hip', 'knee', 'ankle', 'toe'],
      ['frontTorso', 'hip', 'shoulder', 'farShoulder', 'farHip', 'hip'],
      ['head', 'head'],
    ],
    arms: [
      ['arm', 'farShoulder', 'farElbow', 'farHand'],
      ['arm', 'shoulder', 'elbow', 'hand'],
    ],
  },
};

export function createArrowShapes([tail, tip], stroke) {
  const angle = calculateAngle(tail, tip);
  const [firstBarb, secondBarb] = [-1, 1].map((sign) =>
    movePoint(tip, angle + sign * ARROWHEAD.angle, ARROWHEAD.length),
  );
  return [
    { ...stroke, points: [tail, tip] },
    { ...stroke, points: [firstBarb, tip, secondBarb] },
  ];
}

function createDumbbellShapes(center, angle = 90) {
  const ends = [-1, 1].map((sign) => movePoint(center, angle, sign * DUMBBELL.halfLength));
  const plates = ends.map((end) => ({
    ...STROKES.plate,
    points: [-1, 1].map((sign) => movePoint(end, angle + 90, sign * DUMBBELL.plateHalfHeight)),
  }));
  return [{ ...STROKES.handle, points: ends }, ...plates];
}

/**
 * @param {import('../../constants/poses').Scene} scene
 * @param {import('../../constants/poses').Pose} pose
 * @returns {Shape[]} The figure and its props, from back to front.
 */
export function createPoseShapes(scene, pose) {
  const { view = 'side', heldProps = [], dumbbells = [], arrows = [] } = { ...scene, ...pose };
  const props = [...(scene.props ?? []), ...(pose.props ?? [])];
  const joints = solveJoints(pose, view);
  const createShape = ([strokeName, ...points]) => ({
    ...STROKES[strokeName],
    points: points.map((point) => (typeof point === 'string' ? joints[point] : point)),
  });

  return [
    ...[...props, ...BODY_PARTS[view].trunk, ...heldProps, ...BODY_PARTS[view].arms].map(createShape),
    ...dumbbells.flatMap(({ joint, angle }) => createDumbbellShapes(joints[joint], angle)),
    ...arrows.flatMap(({ from, angle }) =>
      createArrowShapes([from, movePoint(from, angle, MOTION_ARROW_LENGTH)], STROKES.motionArrow),
    ),
  ];
}

/** Returns the horizontal extent of `shapes` and their height above the floor, including their line widths. */
export function calculateBounds(shapes) {
  const listExtents = (axisIndex) =>
    shapes.flatMap(({ points, width }) =>
      points.flatMap((point) => [point[axisIndex] - width / 2, point[axisIndex] + width / 2]),
    );
  const left = Math.min(...listExtents(0));
  return { left, width: Math.max(...listExtents(0)) - left, top: Math.max(...listExtents(1)) };
}
