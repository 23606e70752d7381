import { CARRY_BALANCE_SCENES } from './carryBalance';
import { COOL_DOWN_SCENES } from './coolDown';
import { CORE_SCENES } from './core';
import { HINGE_SCENES } from './hinge';
import { PULL_SCENES } from './pull';
import { PUSH_SCENES } from './push';
import { SQUAT_SCENES } from './squat';
import { WARM_UP_SCENES } from './warmUp';

/**
 * @typedef {[number, number]} Point `[x, y]` in pose units, where y is the height above the floor. A standing
 *   figure is about 160 high and faces right. Angles are in degrees: 0 is down, 90 is right and 180 is up.
 */

/**
 * @typedef {object} Limb Has either `to` or `angles`. Segment lengths are constant with both.
 * @property {Point} [to] Position of the hand or ankle, for a limb that touches the floor or a prop.
 * @property {[number, number]} [angles] Directions of the upper and lower segment, for a free limb.
 * @property {number} [footAngle] Defaults to 90, a flat foot.
 */

/**
 * @typedef {object} Pose
 * @property {Point} pelvis
 * @property {number} [lean] Clockwise rotation of the torso from upright: 90 is prone and -90 is supine.
 * @property {number} [headTilt] Clockwise rotation of the head from the torso.
 * @property {number} [shrug] Distance by which the shoulders are raised.
 * @property {Limb} arm
 * @property {Limb} leg
 * @property {Limb} [farArm] Defaults to `arm`. A front view draws it on the left, mirrored about x = 0.
 * @property {Limb} [farLeg] Defaults to `leg`, and is mirrored like `farArm`.
 * @property {'side'|'front'} [view] Overrides the view of the scene.
 * @property {Prop[]} [heldProps] Overrides those of the scene.
 * @property {Dumbbell[]} [dumbbells] Overrides those of the scene.
 * @property {Prop[]} [props] Moving machine parts, added to the props of the scene.
 * @property {{ from: Point, angle: number }[]} [arrows] Mark a movement or force that is easy to overlook.
 */

/** @typedef {{ joint: string, angle?: number }} Dumbbell `angle` defaults to 90, a horizontal handle. */

/** @typedef {[string, ...(Point|string)[]]} Prop A stroke name, then the points or joint names that it joins. */

/**
 * @typedef {object} Scene
 * @property {'side'|'front'} [view] Defaults to `side`.
 * @property {Pose} start
 * @property {Pose} end
 * @property {'start'|'end'} [thumbnail] The more recognizable pose. Defaults to `end`.
 * @property {Prop[]} [props] Drawn behind the figure.
 * @property {Prop[]} [heldProps] Drawn between the torso and the near arm.
 * @property {Dumbbell[]} [dumbbells]
 */

/** @type {Record<string, Scene>} Keyed by exercise id. */
export const SCENES = {
  ...WARM_UP_SCENES,
  ...SQUAT_SCENES,
  ...HINGE_SCENES,
  ...PUSH_SCENES,
  ...PULL_SCENES,
  ...CORE_SCENES,
  ...CARRY_BALANCE_SCENES,
  ...COOL_DOWN_SCENES,
};
