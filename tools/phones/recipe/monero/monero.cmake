# The part of Monero that a wallet needs, unpatched. Monero's own CMake is not used, because it also
# builds the node, the miner, RandomX and ZeroMQ, and the miner does not compile for iOS.
set(MONERO "${SOURCES}/monero")
set(generated "${CMAKE_BINARY_DIR}/generated")

set(VERSIONTAG release)
set(VERSION_IS_RELEASE true)
configure_file("${MONERO}/src/version.cpp.in" "${generated}/version.cpp")
configure_file("${MONERO}/src/crypto/wallet/empty.h.in" "${generated}/crypto/wallet/ops.h")

# RapidJSON 1.1.0 has an operator that assigns to a constant, which clang 19 refuses.
file(READ "${SOURCES}/rapidjson/include/rapidjson/document.h" document)
string(REPLACE "{ s = rhs.s; length = rhs.length; }" "= delete;" document "${document}")
file(COPY "${SOURCES}/rapidjson/include/rapidjson" DESTINATION "${generated}"
  PATTERN document.h EXCLUDE)
file(GENERATE OUTPUT "${generated}/rapidjson/document.h" CONTENT "${document}")

add_library(monero_wallet STATIC "${generated}/version.cpp" "${CMAKE_CURRENT_LIST_DIR}/left_out.cpp")
function(monero_sources folder)
  list(TRANSFORM ARGN PREPEND "${MONERO}/${folder}/")
  target_sources(monero_wallet PRIVATE ${ARGN})
endfunction()

monero_sources(contrib/epee/src abstract_http_client.cpp byte_slice.cpp byte_stream.cpp
  file_io_utils.cpp hex.cpp http_auth.cpp http_base.cpp int-util.cpp memwipe.c misc_language.cpp
  mlocker.cpp mlog.cpp net_helper.cpp net_parse_helpers.cpp net_ssl.cpp net_utils_base.cpp
  parserse_base_utils.cpp portable_storage.cpp string_tools.cpp wipeable_string.cpp)
monero_sources(external db_drivers/liblmdb/mdb.c db_drivers/liblmdb/midl.c
  easylogging++/easylogging++.cc)
monero_sources(src/common aligned.c base58.cpp combinator.cpp command_line.cpp dns_utils.cpp
  error.cpp i18n.cpp notify.cpp password.cpp perf_timer.cpp spawn.cpp threadpool.cpp util.cpp)
monero_sources(src/crypto CryptonightR_JIT.c aesb.c blake256.c chacha.c crypto-ops-data.c
  crypto-ops.c crypto.cpp groestl.c hash-extra-blake.c hash-extra-groestl.c hash-extra-jh.c
  hash-extra-skein.c hash.c jh.c keccak.c oaes_lib.c random.c skein.c slow-hash.c tree-hash.c)
monero_sources(src/cryptonote_basic account.cpp cryptonote_basic_impl.cpp
  cryptonote_format_utils.cpp cryptonote_format_utils_basic.cpp difficulty.cpp)
monero_sources(src/multisig multisig.cpp multisig_account.cpp multisig_account_kex_impl.cpp
  multisig_clsag_context.cpp multisig_kex_msg.cpp multisig_tx_builder_ringct.cpp)
monero_sources(src/net error.cpp http.cpp i2p_address.cpp parse.cpp socks.cpp socks_connect.cpp
  tor_address.cpp)
monero_sources(src/ringct bulletproofs.cc bulletproofs_plus.cc multiexp.cc rctCryptoOps.c
  rctOps.cpp rctSigs.cpp rctTypes.cpp)
monero_sources(src/wallet message_store.cpp message_transporter.cpp node_rpc_proxy.cpp
  pending_tx_validation.cpp wallet2.cpp wallet_args.cpp wallet_rpc_payments.cpp)
monero_sources(src checkpoints/checkpoints.cpp cryptonote_core/cryptonote_tx_utils.cpp
  cryptonote_core/tx_sanity_check.cpp device/device.cpp device/device_default.cpp
  device_trezor/device_trezor.cpp hardforks/hardforks.cpp mnemonics/electrum-words.cpp)

set_target_properties(monero_wallet PROPERTIES CXX_STANDARD 14 C_STANDARD 11)
target_include_directories(monero_wallet SYSTEM PUBLIC "${generated}" "${MONERO}/src"
  "${MONERO}/contrib/epee/include" "${MONERO}/external" "${MONERO}/external/easylogging++"
  "${MONERO}/external/db_drivers/liblmdb")
target_include_directories(monero_wallet PRIVATE "${CMAKE_CURRENT_LIST_DIR}")
target_compile_options(monero_wallet PUBLIC -fno-strict-aliasing PRIVATE -w)
target_compile_definitions(monero_wallet
  PUBLIC _GNU_SOURCE AUTO_INITIALIZE_EASYLOGGINGPP BOOST_ASIO_ENABLE_SEQUENTIAL_STRAND_ALLOCATION
    BOOST_NO_AUTO_PTR BOOST_UUID_DISABLE_ALIGNMENT
  # The password hash otherwise puts 2 MB on the stack, and a phone's threads have 0.5 to 1 MB.
  PRIVATE FORCE_USE_HEAP=1
  # LMDB, which holds the ring database, would use System V semaphores on iOS, where the sandbox
  # kills an app for that. Android has no robust mutexes.
    MDB_USE_POSIX_MUTEX=1 MDB_USE_ROBUST=0)
target_link_libraries(monero_wallet PUBLIC boost_parts c_libraries)

if(CPU STREQUAL "x86_64")
  monero_sources(src/crypto CryptonightR_template.S)
  target_compile_options(monero_wallet PRIVATE -maes)
else()
  set_source_files_properties("${MONERO}/src/crypto/slow-hash.c"
    PROPERTIES COMPILE_OPTIONS -march=armv8-a+crypto)
endif()

# Without this, clang widens half of the curve's 32-bit multiplications to 64 bits, which cores such as
# the Cortex-A76 do at a third of the rate.
set_source_files_properties("${MONERO}/src/crypto/crypto-ops.c" PROPERTIES COMPILE_OPTIONS -fwrapv)
