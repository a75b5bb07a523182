# The compiler, C++ library and processor of both phones. What it builds runs under qemu-aarch64.
# LIBCXX is the folder that holds include/ and lib/ of an arm64 libc++.
list(APPEND CMAKE_TRY_COMPILE_PLATFORM_VARIABLES LIBCXX)
set(CMAKE_SYSTEM_NAME Linux)
set(CMAKE_SYSTEM_PROCESSOR aarch64)
foreach(language C CXX ASM)
  set(CMAKE_${language}_COMPILER_TARGET aarch64-linux-gnu)
endforeach()
set(CMAKE_C_COMPILER clang-19)
set(CMAKE_CXX_COMPILER clang++-19)
set(CMAKE_ASM_COMPILER clang-19)
# Both phones reserve register x18.
set(CMAKE_C_FLAGS_INIT -ffixed-x18)
set(CMAKE_CXX_FLAGS_INIT "-ffixed-x18 -stdlib++-isystem ${LIBCXX}/include/c++/v1")
set(CMAKE_CXX_STANDARD_LIBRARIES "-nostdlib++ ${LIBCXX}/lib/libc++.a")
