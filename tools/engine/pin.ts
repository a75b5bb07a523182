import type { DebianSource } from './fetchDebianSource';

/**
 * The version of Monero's library. To move it, change this file, review
 * modules/wallet-engine/cpp/monero/Wallet2Access.h, and run the tests.
 */
export const MONERO_VERSION = '0.18.5.3';

/** Each archive with the folder of Monero's source tree that it fills. */
export const MONERO_ARCHIVES: readonly (DebianSource & { folder: string })[] = [
  {
    folder: '.',
    package: 'monero',
    suite: 'forky',
    file: 'monero_0.18.5.3+~0+20260428.orig.tar.gz',
    sha256: '4e5ddc6a04b22c93088f53b9f443710f55739d907f712ff8739b7bbf75118b80',
  },
  {
    folder: 'external/supercop',
    package: 'monero',
    suite: 'forky',
    file: 'monero_0.18.5.3+~0+20260428.orig-Xsupercop.tar.gz',
    sha256: '28b09708cd979124a9d5fe81d097d68b69085d57fc5a6663187dd342ef0c3486',
  },
  {
    folder: 'external/randomx',
    package: 'librandomx',
    suite: 'trixie',
    file: 'librandomx_1.1.10.orig.tar.gz',
    sha256: '051cee65700a10adef84e7946416068bc805757683378a854a1b168ec18da783',
  },
];

/** Holds s2n-bignum, the sieve's assembly for ARM64 and x86-64. Debian has no package of that alone. */
export const AWS_LC_ARCHIVE: DebianSource = {
  package: 'rust-aws-lc-sys',
  suite: 'sid',
  file: 'rust-aws-lc-sys_0.42.0+dfsg.orig.tar.gz',
  sha256: '620e70a494cb11290e5a9665a739d97bef57971faf902da969a2b636cdd4bf1c',
};

/** The sieve's assembly for AVX2. */
export const LIB25519_ARCHIVE: DebianSource = {
  package: 'lib25519',
  suite: 'forky',
  file: 'lib25519_0~20260614.orig.tar.xz',
  sha256: '5cd56c15ef3d2da6ff3ca6d6147ae06c420797a1c45c20d7073d078acd4e99c2',
};

/** The QR reader. */
export const ZXING_ARCHIVE: DebianSource = {
  package: 'zxing-cpp',
  suite: 'trixie',
  file: 'zxing-cpp_2.3.0.orig.tar.xz',
  sha256: '2fac5e5dd48337d24f41cd23bfaacf619280c245fa40c6c31d31d213ac0e4380',
};

/** The QR reader's JPEG decoder. */
export const STB_ARCHIVE: DebianSource = {
  package: 'libstb',
  suite: 'trixie',
  file: 'libstb_0.0~git20241109.5c20573+ds.orig.tar.xz',
  sha256: 'a3a5820445a7dd063516bb542a5cd54ced8efc9c5a30bfbaae1bab6dec2c1a74',
};

export const MONERO_OPTIONS = [
  '-DCMAKE_BUILD_TYPE=Release',
  '-DMANUAL_SUBMODULES=1',
  '-DUSE_DEVICE_TREZOR=OFF',
  '-DBUILD_TESTS=OFF',
  '-DBUILD_DOCUMENTATION=OFF',
  '-DUSE_READLINE=OFF',
  '-DSTACK_TRACE=OFF',
  '-DCMAKE_POSITION_INDEPENDENT_CODE=ON',
];
