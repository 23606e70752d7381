import { EXERCISES } from '../../../constants/exercises';
import { SCENES } from '../../../constants/poses';
import { calculateDistance } from '../geometry';
import { solveJoints } from '../skeleton';

const POSES = Object.entries(SCENES).flatMap(([exerciseId, scene]) =>
  ['start', 'end'].map((phase) => ({
    exerciseId,
    name: `${exerciseId} ${phase}`,
    pose: scene[phase],
    joints: solveJoints(scene[phase], scene[phase].view ?? scene.view ?? 'side'),
  })),
);

function listPoseNames(predicate) {
  return POSES.filter(predicate).map(({ name }) => name);
}

describe('solveJoints', () => {
  const SEATED_POSE = { pelvis: [0, 43], arm: { angles: [90, 90] }, leg: { to: [36, 7] } };

  it('bends the knee forward to put the ankle on its target', () => {
    const { knee } = solveJoints(SEATED_POSE, 'side');

    expect(knee.map(Math.round)).toEqual([36, 43]);
  });

  it('mirrors the far arm in a front view', () => {
    const { hand, farHand } = solveJoints(SEATED_POSE, 'front');

    expect([hand[0], farHand[0]].map(Math.round)).toEqual([69, -69]);
  });
});

describe('pose data', () => {
  it('has exactly one scene for each exercise', () => {
    expect(Object.keys(SCENES).sort()).toEqual(EXERCISES.map((exercise) => exercise.id).sort());
  });

  it('puts every hand and ankle within 1 unit of its target', () => {
    const jointNames = { arm: 'hand', farArm: 'farHand', leg: 'ankle', farLeg: 'farAnkle' };
    // The target of a far limb is mirrored in a front view, so only its distance from x = 0 is compared.
    const removeSign = ([x, y]) => [Math.abs(x), y];

    const poseNames = listPoseNames(({ pose, joints }) =>
      Object.entries(jointNames).some(([limbName, jointName]) => {
        const target = pose[limbName]?.to;
        return target && calculateDistance(removeSign(target), removeSign(joints[jointName])) > 1;
      }),
    );

    expect(poseNames).toEqual([]);
  });

  it('keeps every joint above the floor', () => {
    expect(listPoseNames(({ joints }) => Object.values(joints).some(([, y]) => y < 3))).toEqual([]);
  });

  it('leaves the floor only in a jump or on a machine', () => {
    const isLying = (joints) => joints.pelvis[1] <= 11;
    const hasLimbOnFloor = (joints) => Object.values(joints).some(([, y]) => y <= 8);

    const poseNames = listPoseNames(({ joints }) => !isLying(joints) && !hasLimbOnFloor(joints));

    expect(poseNames).toEqual([
      'exercise_bike start',
      'exercise_bike end',
      'jump_squat end',
      'leg_press start',
      'leg_press end',
      'machine_leg_curl start',
      'machine_leg_curl end',
      'seated_cable_row start',
      'seated_cable_row end',
    ]);
  });

  it('lies or kneels in exactly the exercises that conflict with floor_transfer', () => {
    const floorPoses = POSES.filter(({ joints }) => joints.pelvis[1] < 30 || joints.knee[1] < 10);
    const floorExercises = EXERCISES.filter(({ conflicts }) => conflicts.includes('floor_transfer'));

    expect(new Set(floorPoses.map(({ exerciseId }) => exerciseId))).toEqual(
      new Set(floorExercises.map(({ id }) => id)),
    );
  });
});
