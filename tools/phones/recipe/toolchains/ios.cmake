# Xcode's compiler for arm64. IOS_SDK is iphoneos or iphonesimulator.
list(APPEND CMAKE_TRY_COMPILE_PLATFORM_VARIABLES IOS_SDK)
execute_process(COMMAND xcrun --sdk ${IOS_SDK} --show-sdk-path
  OUTPUT_VARIABLE sdk_path OUTPUT_STRIP_TRAILING_WHITESPACE COMMAND_ERROR_IS_FATAL ANY)

set(CMAKE_SYSTEM_NAME iOS)
set(CMAKE_SYSTEM_PROCESSOR arm64)
set(CMAKE_OSX_SYSROOT "${sdk_path}" CACHE PATH "")
set(CMAKE_OSX_ARCHITECTURES arm64 CACHE STRING "")
set(CMAKE_OSX_DEPLOYMENT_TARGET 16.4 CACHE STRING "")

set(triple arm64-apple-ios${CMAKE_OSX_DEPLOYMENT_TARGET})
if(IOS_SDK STREQUAL "iphonesimulator")
  string(APPEND triple -simulator)
endif()
set(CMAKE_C_COMPILER_TARGET ${triple})
set(CMAKE_CXX_COMPILER_TARGET ${triple})
