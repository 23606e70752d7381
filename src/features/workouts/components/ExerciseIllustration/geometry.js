const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the point at `distance` in the direction of `angle`: 0 is down, 90 is right and 180 is up. */
export function movePoint([x, y], angle, distance) {
  const radians = angle * RADIANS_PER_DEGREE;
  return [x + distance * Math.sin(radians), y - distance * Math.cos(radians)];
}

export function calculateAngle([fromX, fromY], [toX, toY]) {
  return Math.atan2(toX - fromX, fromY - toY) / RADIANS_PER_DEGREE;
}

export function calculateDistance([fromX, fromY], [toX, toY]) {
  return Math.hypot(toX - fromX, toY - fromY);
}

/**
 * Solves the angles of two segments of `segmentLength` that join `root` to `target`. `bendSign` (1 or -1)
 * selects the side of the middle joint. The segments point straight at a `target` that is out of reach.
 */
export function solveSegmentAngles({ root, target, segmentLength, bendSign }) {
  const extension = Math.min(calculateDistance(root, target) / (2 * segmentLength), 1);
  const bendAngle = (bendSign * Math.acos(extension)) / RADIANS_PER_DEGREE;
  const targetAngle = calculateAngle(root, target);
  return [targetAngle + bendAngle, targetAngle - bendAngle];
}
