import type BitMatrix from '@zxing/library/cjs/core/common/BitMatrix';
import DefaultGridSampler from '@zxing/library/cjs/core/common/DefaultGridSampler';
import PerspectiveTransform from '@zxing/library/cjs/core/common/PerspectiveTransform';
import type FinderPatternInfo from '@zxing/library/cjs/core/qrcode/detector/FinderPatternInfo';

/** Where the centres of the three corner squares and of the small fourth one lie, in modules from the edge. */
const FINDER_INSET = 3.5;
const ALIGNMENT_INSET = 6.5;

const ALIGNMENT_PATTERN = [-2, -1, 0, 1, 2].flatMap((across, _, offsets) =>
  offsets.map((down) => ({ across, down, dark: Math.max(Math.abs(across), Math.abs(down)) !== 1 })),
);

/**
 * Reads a code of `size` modules a side out of a picture. ZXing's own step takes the first speck
 * for the small fourth square and so loses most slanted codes; this takes the best match instead.
 */
export function readModules(
  picture: BitMatrix,
  finders: FinderPatternInfo,
  size: number,
): BitMatrix {
  const [origin, right, bottom] = [
    finders.getTopLeft(),
    finders.getTopRight(),
    finders.getBottomLeft(),
  ];
  const span = size - 2 * FINDER_INSET;
  const [acrossX, acrossY] = [
    (right.getX() - origin.getX()) / span,
    (right.getY() - origin.getY()) / span,
  ];
  const [downX, downY] = [
    (bottom.getX() - origin.getX()) / span,
    (bottom.getY() - origin.getY()) / span,
  ];

  const expected = size - ALIGNMENT_INSET - FINDER_INSET;
  const reach = Math.round(size / 4);
  let best = { score: -Infinity, x: 0, y: 0 };
  for (let column = expected - reach; column <= expected + reach; column += 1 / 3) {
    for (let row = expected - reach; row <= expected + reach; row += 1 / 3) {
      const x = origin.getX() + column * acrossX + row * downX;
      const y = origin.getY() + column * acrossY + row * downY;
      if (!picture.get(Math.floor(x), Math.floor(y))) continue;
      const matches = ALIGNMENT_PATTERN.filter(
        ({ across, down, dark }) =>
          dark ===
          picture.get(
            Math.floor(x + across * acrossX + down * downX),
            Math.floor(y + across * acrossY + down * downY),
          ),
      );
      const score = matches.length - Math.hypot(column - expected, row - expected) / size;
      if (score > best.score) best = { score, x, y };
    }
  }

  const [near, far, fourth] = [FINDER_INSET, size - FINDER_INSET, size - ALIGNMENT_INSET];
  // prettier-ignore
  const transform = PerspectiveTransform.quadrilateralToQuadrilateral(
    near, near, far, near, fourth, fourth, near, far,
    origin.getX(), origin.getY(), right.getX(), right.getY(), best.x, best.y, bottom.getX(), bottom.getY(),
  );
  return new DefaultGridSampler().sampleGridWithTransform(picture, size, size, transform);
}
