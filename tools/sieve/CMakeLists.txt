# Builds `probe`: the engine's sieve and Monero's own scan of outputs, with no more than they need.
#
#   MONERO_SOURCE, AWS_LC_SOURCE, LIB25519_SOURCE   the unpacked sources
cmake_minimum_required(VERSION 3.22)
project(sieve_probe C CXX ASM)

get_filename_component(CORE "${CMAKE_CURRENT_SOURCE_DIR}/../../modules/wallet-engine/cpp" ABSOLUTE)
set(CMAKE_CXX_STANDARD 17)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
# As for phones.
add_compile_options(-O2 -DNDEBUG -fstack-protector-strong -ffunction-sections -fdata-sections)
add_link_options(-fuse-ld=lld LINKER:--gc-sections LINKER:-z,noexecstack)
include("${CORE}/monero/curve.cmake")

set(monero_sources contrib/epee/src/memwipe.c contrib/epee/src/mlocker.cpp
  external/easylogging++/easylogging++.cc src/cryptonote_basic/cryptonote_format_utils.cpp
  src/crypto/crypto.cpp src/crypto/crypto-ops.c src/crypto/crypto-ops-data.c src/crypto/hash.c
  src/crypto/keccak.c src/crypto/random.c contrib/epee/src/hex.cpp)
list(TRANSFORM monero_sources PREPEND "${MONERO_SOURCE}/")
add_library(monero STATIC ${monero_sources})
target_include_directories(monero SYSTEM PUBLIC "${MONERO_SOURCE}/src"
  "${MONERO_SOURCE}/contrib/epee/include" "${MONERO_SOURCE}/external"
  "${MONERO_SOURCE}/external/easylogging++")
target_compile_definitions(monero PUBLIC _GNU_SOURCE AUTO_INITIALIZE_EASYLOGGINGPP)
target_compile_options(monero PUBLIC -fno-strict-aliasing PRIVATE -w)
# As in the phones' recipe. It makes wallet2's side faster.
set_source_files_properties("${MONERO_SOURCE}/src/crypto/crypto-ops.c"
  PROPERTIES COMPILE_OPTIONS -fwrapv)

set(sieve_sources Curve.cpp LadderDerivations.cpp OutputChecks.cpp Processor.cpp Sieve.cpp
  TransactionView.cpp)
list(TRANSFORM sieve_sources PREPEND "${CORE}/monero/")
add_executable(probe probe.cpp "${CORE}/core/Parallel.cpp" ${sieve_sources})
target_include_directories(probe PRIVATE "${CORE}")
target_link_libraries(probe PRIVATE curve monero)
target_compile_definitions(probe PRIVATE TACIT_CHECK_SECRETS)
target_link_options(probe PRIVATE
  LINKER:--wrap=get_nprocs,--wrap=free,--wrap=_ZN5tacit18variantForThisCoreEv)

if(CMAKE_SYSTEM_PROCESSOR STREQUAL "aarch64")
  # So that one file holds every instruction of a trace.
  target_link_options(probe PRIVATE -static)
endif()
