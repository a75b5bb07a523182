// wallet2 links to these parts of the node and the miner, but never mines or checks proof of work.
#include <stdexcept>

#include "crypto/hash.h"
#include "cryptonote_core/blockchain.h"
// After blockchain.h, whose includes it relies on.
#include "cryptonote_basic/miner.h"

namespace {

[[noreturn]] void refuse() { throw std::logic_error("This build has no proof of work"); }

}  // namespace

void crypto::rx_slow_hash(const char*, const void*, size_t, char*) { refuse(); }

void crypto::rx_slow_hash_allocate_state() {}

void crypto::rx_slow_hash_free_state() {}

uint64_t crypto::rx_seedheight(const uint64_t) { refuse(); }

crypto::hash cryptonote::Blockchain::get_pending_block_id_by_height(uint64_t) const { refuse(); }

// Only the genesis block is made this way, and at its difficulty of 1 the first nonce passes.
bool cryptonote::miner::find_nonce_for_given_block(const get_block_hash_t&, block& genesis,
                                                   const difficulty_type& difficulty, uint64_t,
                                                   const crypto::hash*) {
  if (difficulty != 1) refuse();
  genesis.invalidate_hashes();
  return true;
}
