// The package's index would add every other kind of barcode to the bundle.
import HybridBinarizer from '@zxing/library/cjs/core/common/HybridBinarizer';
import DecodeHintType from '@zxing/library/cjs/core/DecodeHintType';
import type LuminanceSource from '@zxing/library/cjs/core/LuminanceSource';
import Decoder from '@zxing/library/cjs/core/qrcode/decoder/Decoder';
import FinderPatternFinder from '@zxing/library/cjs/core/qrcode/detector/FinderPatternFinder';
import type FinderPatternInfo from '@zxing/library/cjs/core/qrcode/detector/FinderPatternInfo';
import ResultPoint from '@zxing/library/cjs/core/ResultPoint';
import RGBLuminanceSource from '@zxing/library/cjs/core/RGBLuminanceSource';
import { decode as decodeJpeg } from 'jpeg-js';
import { readModules } from './readModules';

const HINTS = new Map<DecodeHintType, unknown>([
  // Hermes decodes no other character set.
  [DecodeHintType.CHARACTER_SET, 'UTF8'],
  [DecodeHintType.TRY_HARDER, true],
]);

const NO_PROGRESS = { foundPossibleResultPoint() {} };

/** Checks each corner square along its diagonal too. Otherwise a code's own data passes for one. */
class CornerFinder extends FinderPatternFinder {
  protected override handlePossibleCenter(runs: Int32Array, row: number, column: number): boolean {
    return super.handlePossibleCenter(runs, row, column, true);
  }
}

/** The text of the QR code in a JPEG picture, or null when none can be read. */
export function decodeQr(jpeg: Uint8Array): string | null {
  const { data, width, height } = decodeJpeg(jpeg, { useTArray: true, formatAsRGBA: false });
  // Green carries most of a picture's brightness.
  const brightness = new Uint8ClampedArray(width * height).map(
    (_, pixel) => data[pixel * 3 + 1] ?? 0,
  );
  const source = new RGBLuminanceSource(brightness, width, height);
  // Some wallets draw light codes on a dark ground.
  return decodeSource(source) ?? decodeSource(source.invert());
}

function decodeSource(source: LuminanceSource): string | null {
  const picture = new HybridBinarizer(source).getBlackMatrix();
  const finders = attempt(() => new CornerFinder(picture, NO_PROGRESS).find(HINTS));
  if (!finders) return null;
  for (const size of likelySizes(finders)) {
    const code = attempt(() =>
      new Decoder().decodeBitMatrix(readModules(picture, finders, size), HINTS),
    );
    if (code) return code.getText();
  }
  return null;
}

/** Codes are 21, 25, 29… modules wide, and blur can put the measure one or two steps off. */
function likelySizes(finders: FinderPatternInfo): number[] {
  const [origin, right, bottom] = [
    finders.getTopLeft(),
    finders.getTopRight(),
    finders.getBottomLeft(),
  ];
  const side = (ResultPoint.distance(origin, right) + ResultPoint.distance(origin, bottom)) / 2;
  // ZXing measures along the picture's rows, where a turned module looks wider.
  const [across, down] = [
    Math.abs(right.getX() - origin.getX()),
    Math.abs(right.getY() - origin.getY()),
  ];
  const stretch = Math.hypot(across, down) / Math.max(across, down);
  const moduleSize =
    (right.getEstimatedModuleSize() + bottom.getEstimatedModuleSize()) / 2 / stretch;
  const nearest = Math.round((side / moduleSize + 6) / 4) * 4 + 1;
  return [0, 4, -4, 8, -8]
    .map((step) => nearest + step)
    .filter((size) => size >= 25 && size <= 177);
}

/** ZXing reports "nothing here" by throwing. */
function attempt<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch {
    return null;
  }
}
