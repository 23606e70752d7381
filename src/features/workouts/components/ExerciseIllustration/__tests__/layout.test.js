import { SCENES } from '../../../constants/poses';
import { layOutIllustration, layOutThumbnail } from '../layout';

/** A NaN coordinate, which can crash the native SVG view, is also outside. */
function isInsideCanvas(shapes, canvasSize) {
  return shapes.every(({ points, width }) =>
    points.every((point) =>
      point.every((value, axisIndex) => value >= width / 2 && value <= canvasSize[axisIndex] - width / 2),
    ),
  );
}

it('keeps every illustration inside 350 by 230', () => {
  const clippedIds = Object.keys(SCENES).filter(
    (id) => !isInsideCanvas(layOutIllustration(SCENES[id]), [350, 230]),
  );

  expect(clippedIds).toEqual([]);
});

it('keeps every thumbnail inside its size', () => {
  const clippedIds = Object.keys(SCENES).filter(
    (id) => !isInsideCanvas(layOutThumbnail(SCENES[id], 48), [48, 48]),
  );

  expect(clippedIds).toEqual([]);
});
