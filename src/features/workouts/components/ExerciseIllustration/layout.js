import { movePoint } from './geometry';
import { calculateBounds, createArrowShapes, createPoseShapes } from './poseShapes';
import { STROKES } from './strokes';

export const CANVAS = { width: 350, height: 230 };
const MARGIN = 14;
/** Space that is reserved between the poses for the arrow. */
const POSE_GAP = 38;
const AVAILABLE_WIDTH = CANVAS.width - 2 * MARGIN - POSE_GAP;
const AVAILABLE_HEIGHT = CANVAS.height - 2 * MARGIN;
const ARROW_LENGTH = 20;
/** Beside the figures, where a downward arrow is not mistaken for the direction of the movement. */
const COLUMN_ARROW_X = 36;
/** Keeps a compact pose at the same size as the others. */
const MAX_SCALE = 1.1;
/** Poses on the floor are too wide to stay readable in a row, and low enough to stack. */
const MAX_COLUMN_POSE_HEIGHT = 95;
/** The fraction of a thumbnail's size that its pose fills. */
const THUMBNAIL_FILL = 0.84;

/** Maps pose units (y up) to canvas units (y down), with the pose's origin at `originX`, `originY`. */
function transformShapes(shapes, { scale, originX, originY }) {
  return shapes.map((shape) => ({
    ...shape,
    width: shape.width * scale,
    points: shape.points.map(([x, y]) => [originX + x * scale, originY - y * scale]),
  }));
}

function createFloorShape(y) {
  return { ...STROKES.floor, points: [MARGIN, CANVAS.width - MARGIN].map((x) => [x, y]) };
}

function createSequenceArrowShapes({ x, y, angle }) {
  const points = [-1, 1].map((sign) => movePoint([0, 0], angle, (sign * ARROW_LENGTH) / 2));
  return transformShapes(createArrowShapes(points, STROKES.sequenceArrow), {
    scale: 1,
    originX: x,
    originY: y,
  });
}

function layOutRow(startShapes, endShapes) {
  const [startBounds, endBounds] = [calculateBounds(startShapes), calculateBounds(endShapes)];
  const width = startBounds.width + endBounds.width;
  const height = Math.max(startBounds.top, endBounds.top);
  const scale = Math.min(MAX_SCALE, AVAILABLE_WIDTH / width, AVAILABLE_HEIGHT / height);

  // Each pose has this padding on both of its sides.
  const padding = (AVAILABLE_WIDTH - width * scale) / 4;
  const startX = MARGIN + padding;
  const arrowX = startX + startBounds.width * scale + padding + POSE_GAP / 2;
  const endX = arrowX + POSE_GAP / 2 + padding;
  const floorY = (CANVAS.height + height * scale) / 2;

  return [
    createFloorShape(floorY),
    ...transformShapes(startShapes, { scale, originX: startX - startBounds.left * scale, originY: floorY }),
    ...createSequenceArrowShapes({ x: arrowX, y: CANVAS.height / 2, angle: 90 }),
    ...transformShapes(endShapes, { scale, originX: endX - endBounds.left * scale, originY: floorY }),
  ];
}

function layOutColumn(startShapes, endShapes) {
  const [startHeight, endHeight] = [calculateBounds(startShapes).top, calculateBounds(endShapes).top];
  const { left, width } = calculateBounds([...startShapes, ...endShapes]);
  const scale = Math.min(MAX_SCALE, (AVAILABLE_HEIGHT - POSE_GAP) / (startHeight + endHeight));

  const originX = CANVAS.width / 2 - (left + width / 2) * scale;
  const endFloorY = (CANVAS.height + POSE_GAP + (startHeight + endHeight) * scale) / 2;
  const startFloorY = endFloorY - endHeight * scale - POSE_GAP;

  return [
    createFloorShape(startFloorY),
    ...transformShapes(startShapes, { scale, originX, originY: startFloorY }),
    ...createSequenceArrowShapes({ x: COLUMN_ARROW_X, y: startFloorY + POSE_GAP / 2, angle: 0 }),
    createFloorShape(endFloorY),
    ...transformShapes(endShapes, { scale, originX, originY: endFloorY }),
  ];
}

/** Returns the start pose, an arrow and the end pose on a floor line, centered on `CANVAS`. */
export function layOutIllustration(scene) {
  const startShapes = createPoseShapes(scene, scene.start);
  const endShapes = createPoseShapes(scene, scene.end);
  const isLow = calculateBounds([...startShapes, ...endShapes]).top <= MAX_COLUMN_POSE_HEIGHT;
  return isLow ? layOutColumn(startShapes, endShapes) : layOutRow(startShapes, endShapes);
}

/** Returns the scene's thumbnail pose without its arrows, centered in a square of `size`. */
export function layOutThumbnail(scene, size) {
  const shapes = createPoseShapes(scene, { ...scene[scene.thumbnail ?? 'end'], arrows: [] });
  const { left, top, width } = calculateBounds(shapes);
  const scale = (size * THUMBNAIL_FILL) / Math.max(width, top);

  return transformShapes(shapes, {
    scale,
    originX: size / 2 - (left + width / 2) * scale,
    originY: (size + top * scale) / 2,
  });
}
