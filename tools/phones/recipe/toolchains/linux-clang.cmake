# The compiler and C++ library of both phones, for this machine.
set(CMAKE_C_COMPILER clang-19)
set(CMAKE_CXX_COMPILER clang++-19)
set(CMAKE_ASM_COMPILER clang-19)
set(CMAKE_CXX_FLAGS_INIT -stdlib=libc++)
