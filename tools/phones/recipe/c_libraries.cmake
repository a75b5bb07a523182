# OpenSSL, libsodium and unbound have their own configure scripts, so the toolchain is spelt out
# for them. Each installs into the build folder.
include(ExternalProject)
set(JOBS 2 CACHE STRING "Parallel jobs for make")
set(PREFIX "${CMAKE_BINARY_DIR}")
file(MAKE_DIRECTORY "${PREFIX}/include")

set(compiler ${CMAKE_C_COMPILER_LAUNCHER} "${CMAKE_C_COMPILER}")
if(CMAKE_C_COMPILER_TARGET)
  list(APPEND compiler "--target=${CMAKE_C_COMPILER_TARGET}")
endif()
if(APPLE)
  list(APPEND compiler -isysroot "${CMAKE_OSX_SYSROOT}")
elseif(CMAKE_SYSROOT)
  list(APPEND compiler "--sysroot=${CMAKE_SYSROOT}")
endif()
list(JOIN compiler " " compiler)
list(JOIN COMMON_FLAGS " " flags)
set(with_toolchain "${CMAKE_COMMAND}" -E env
  "CC=${compiler}" "CFLAGS=-O2 -fPIC ${flags}" "AR=${CMAKE_AR}" "RANLIB=${CMAKE_RANLIB}")

if(APPLE)
  # A triple that differs from the Mac's own, or configure would try to run what it compiles.
  set(host ${CPU}-apple-darwin10)
  set(openssl_target darwin64-arm64-cc)
elseif(ANDROID)
  set(host ${CPU}-linux-android)
  set(openssl_target linux-${CPU})
else()
  set(host ${CPU}-linux-gnu)
  set(openssl_target linux-${CPU})
endif()
set(autotools_options --host=${host} "--prefix=${PREFIX}" "--libdir=${PREFIX}/lib"
  --disable-shared --enable-static --with-pic)
set(quietly LOG_CONFIGURE ON LOG_BUILD ON LOG_INSTALL ON LOG_OUTPUT_ON_FAILURE ON)

ExternalProject_Add(openssl_build
  SOURCE_DIR "${SOURCES}/openssl"
  CONFIGURE_COMMAND ${with_toolchain} perl "${SOURCES}/openssl/Configure" ${openssl_target}
    "--prefix=${PREFIX}" --libdir=lib --openssldir=/nonexistent
    no-shared no-module no-dso no-engine no-async no-autoload-config no-apps no-tests no-docs
    no-legacy no-ui-console no-comp no-dtls no-quic no-srp no-srtp no-cms no-cmp no-ts no-ct
    no-aria no-bf no-camellia no-cast no-idea no-md4 no-mdc2 no-rc2 no-rc4 no-seed no-whirlpool
    no-sm2 no-sm3 no-sm4 no-ec2m no-slh-dsa
  BUILD_COMMAND make -j${JOBS} build_libs
  INSTALL_COMMAND make install_dev
  BUILD_BYPRODUCTS "${PREFIX}/lib/libssl.a" "${PREFIX}/lib/libcrypto.a"
  ${quietly})

ExternalProject_Add(sodium_build
  SOURCE_DIR "${SOURCES}/sodium"
  CONFIGURE_COMMAND ${with_toolchain} "${SOURCES}/sodium/configure" ${autotools_options}
  BUILD_COMMAND make -j${JOBS} -C src
  INSTALL_COMMAND make -C src install
  BUILD_BYPRODUCTS "${PREFIX}/lib/libsodium.a"
  ${quietly})

ExternalProject_Add(unbound_build
  SOURCE_DIR "${SOURCES}/unbound"
  DEPENDS openssl_build
  CONFIGURE_COMMAND ${with_toolchain} "${SOURCES}/unbound/configure" ${autotools_options}
    --with-libunbound-only "--with-ssl=${PREFIX}" --with-pthreads --with-libevent=no
    --disable-gost --disable-flto
  BUILD_COMMAND make -j${JOBS} lib
  INSTALL_COMMAND make install-lib
  BUILD_BYPRODUCTS "${PREFIX}/lib/libunbound.a"
  ${quietly})

add_library(c_libraries INTERFACE)
add_dependencies(c_libraries openssl_build sodium_build unbound_build)
target_include_directories(c_libraries SYSTEM INTERFACE "${PREFIX}/include")
target_link_libraries(c_libraries INTERFACE "${PREFIX}/lib/libunbound.a" "${PREFIX}/lib/libssl.a"
  "${PREFIX}/lib/libcrypto.a" "${PREFIX}/lib/libsodium.a")
