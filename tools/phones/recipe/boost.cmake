# Boost's own CMake builds its compiled parts. The headers of all parts are gathered in one folder,
# since asking it for Asio would also build Boost.Context, which the core does not use.
set(BOOST_INCLUDE_LIBRARIES chrono filesystem program_options serialization thread)
# Older versions of Android kill an app that makes these system calls.
set(BOOST_FILESYSTEM_DISABLE_STATX ON CACHE BOOL "")
set(BOOST_FILESYSTEM_DISABLE_COPY_FILE_RANGE ON CACHE BOOL "")
add_subdirectory("${SOURCES}/boost" boost EXCLUDE_FROM_ALL)
list(TRANSFORM BOOST_INCLUDE_LIBRARIES PREPEND boost_ OUTPUT_VARIABLE BOOST_LIBRARIES)

set(boost_headers "${CMAKE_BINARY_DIR}/boost_headers")
if(NOT EXISTS "${boost_headers}/complete")
  file(GLOB folders "${SOURCES}/boost/libs/*/include/boost"
    "${SOURCES}/boost/libs/numeric/*/include/boost")
  file(COPY ${folders} DESTINATION "${boost_headers}")
  file(TOUCH "${boost_headers}/complete")
endif()

add_library(boost_parts INTERFACE)
target_include_directories(boost_parts SYSTEM INTERFACE "${boost_headers}")
foreach(library ${BOOST_LIBRARIES})
  target_link_libraries(boost_parts INTERFACE $<LINK_ONLY:${library}>)
endforeach()
