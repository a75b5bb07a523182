import { STB_ARCHIVE, ZXING_ARCHIVE } from './pin';
import { unpackOnce } from './unpackOnce';

export async function unpackQrSources() {
  return { zxing: await unpackOnce(ZXING_ARCHIVE), stb: await unpackOnce(STB_ARCHIVE) };
}

/** What cpp/qr/qr.cmake needs, as options for CMake. */
export async function qrSourceOptions(): Promise<string[]> {
  const { zxing, stb } = await unpackQrSources();
  return [`-DZXING_SOURCE=${zxing}`, `-DSTB_SOURCE=${stb}`];
}
