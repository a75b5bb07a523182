# The programs that `npm run check:phones` runs on Linux.
function(add_host name core)
  add_executable(${name} EXCLUDE_FROM_ALL "${CMAKE_CURRENT_FUNCTION_LIST_DIR}/host.cpp")
  target_link_libraries(${name} PRIVATE ${core} pthread)
  target_link_options(${name} PRIVATE LINKER:-z,noexecstack)
endfunction()

add_host(host wallet_engine)

# Only our own code is instrumented.
function(add_sanitized_host name sanitizers optimisation)
  add_core(${name}_core)
  set_target_properties(${name}_core PROPERTIES
    EXCLUDE_FROM_ALL ON ARCHIVE_OUTPUT_DIRECTORY "${CMAKE_BINARY_DIR}/sanitized")
  target_compile_options(${name}_core PUBLIC
    -fsanitize=${sanitizers} ${optimisation} -gline-tables-only -fno-omit-frame-pointer)
  target_link_options(${name}_core PUBLIC -fsanitize=${sanitizers})
  add_host(${name} ${name}_core)
endfunction()

add_sanitized_host(host_address address,undefined -O1)
add_sanitized_host(host_thread thread -O0)
