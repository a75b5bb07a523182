import { encode } from 'jpeg-js';
import { create } from 'qrcode';

// In Jest, each use of a global is slow.
const { floor, max, min } = Math;

export const PHOTO = { width: 640, height: 480 };

export interface Shot {
  /** Degrees around the lens. */
  turn?: number;
  /** How much nearer one edge is than the middle: 0.1 is a clear slant. */
  slant?: number;
  /** The radius of a box blur, in pixels. */
  blur?: number;
  /** The code's side, in pixels. */
  size?: number;
  dark?: number;
  light?: number;
  /** The most that sensor noise adds to a pixel or takes from it. */
  grain?: number;
  frame?: typeof PHOTO;
}

/** A JPEG such as a camera would take of a QR code, lit from one side. */
export function qrPhoto(text: string, shot: Shot = {}): Buffer {
  const { turn = 0, slant = 0, blur = 0, size = 300, dark = 40, light = 220, grain = 0 } = shot;
  const { modules } = create(text);
  const { width, height } = shot.frame ?? PHOTO;
  const [cos, sin] = [Math.cos((turn * Math.PI) / 180), Math.sin((turn * Math.PI) / 180)];

  const isDark = (x: number, y: number) => {
    const [across, down] = [(x - width / 2) / size, (y - height / 2) / size];
    const depth = 1 + 2 * slant * across;
    const column = floor(((across * cos + down * sin) / depth + 0.5) * modules.size);
    const row = floor(((down * cos - across * sin) / depth + 0.5) * modules.size);
    return min(column, row) >= 0 && max(column, row) < modules.size && modules.get(row, column);
  };
  const sharp = new Uint8Array(width * height).map((_, pixel) =>
    isDark(pixel % width, floor(pixel / width)) ? dark : light,
  );

  const data = new Uint8ClampedArray(width * height * 4);
  for (let pixel = 0; pixel < sharp.length; pixel++) {
    let sum = 0;
    for (let down = -blur; down <= blur; down++) {
      for (let across = -blur; across <= blur; across++)
        sum += sharp[pixel + down * width + across] ?? light;
    }
    const lighting = 1 - (0.25 * (pixel % width)) / width;
    const noise = grain * (((pixel ** 2 * 0.618) % 2) - 1);
    data[pixel * 4] =
      data[pixel * 4 + 1] =
      data[pixel * 4 + 2] =
        (sum / (2 * blur + 1) ** 2) * lighting + noise;
  }
  return encode({ data, width, height }, 70).data;
}
