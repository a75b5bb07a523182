# Builds the wallet core and everything that it needs as static libraries, for whichever toolchain
# file it is given. The target `archives` leaves them in <build folder>/lib.
cmake_minimum_required(VERSION 3.22)
project(tacit_static C CXX ASM)

set(SOURCES "" CACHE PATH "The unpacked sources, a folder for each library")
set(AWS_LC_SOURCE "" CACHE PATH "The unpacked source that holds s2n-bignum")
set(ZXING_SOURCE "" CACHE PATH "The unpacked source of zxing-cpp")
set(STB_SOURCE "" CACHE PATH "The unpacked source of stb")
get_filename_component(MODULE "${CMAKE_CURRENT_SOURCE_DIR}/../../../modules/wallet-engine" ABSOLUTE)

set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_ARCHIVE_OUTPUT_DIRECTORY "${CMAKE_BINARY_DIR}/lib")
set(CMAKE_C_FLAGS_RELEASE "-O2 -DNDEBUG")
set(CMAKE_CXX_FLAGS_RELEASE "-O2 -DNDEBUG")
set(CMAKE_CXX_STANDARD 17)
set(COMMON_FLAGS -fstack-protector-strong -ffunction-sections -fdata-sections)
add_compile_options(${COMMON_FLAGS})
if(APPLE)
  # React Native holds another version of Boost, and the two must not share symbols.
  set(CMAKE_CXX_VISIBILITY_PRESET hidden)
endif()

if(CMAKE_SYSTEM_PROCESSOR MATCHES "^(aarch64|arm64)$")
  set(CPU aarch64)
elseif(CMAKE_SYSTEM_PROCESSOR STREQUAL "x86_64")
  set(CPU x86_64)
else()
  message(FATAL_ERROR "The core is built for arm64 and x86_64, not ${CMAKE_SYSTEM_PROCESSOR}.")
endif()

include(c_libraries.cmake)
include(boost.cmake)
include(monero/monero.cmake)
set(LIB25519_SOURCE "${SOURCES}/lib25519")
include("${MODULE}/cpp/monero/curve.cmake")
include("${MODULE}/cpp/qr/qr.cmake")

file(GLOB_RECURSE CORE_SOURCES CONFIGURE_DEPENDS "${MODULE}/cpp/*.cpp")
function(add_core name)
  add_library(${name} STATIC ${CORE_SOURCES})
  target_include_directories(${name} PUBLIC "${MODULE}/cpp")
  target_link_libraries(${name} PRIVATE curve monero_wallet qr_libraries)
endfunction()

add_core(wallet_engine)
add_custom_target(archives DEPENDS
  wallet_engine curve monero_wallet qr_libraries ${BOOST_LIBRARIES})

if(CMAKE_SYSTEM_NAME STREQUAL "Linux")
  include(../hosts/hosts.cmake)
endif()
