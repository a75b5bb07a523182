// probe MODE FILE VIEW_KEY...
//
// Scans the transactions in FILE, each of which follows its length as a varint, for view keys in
// hex. The modes `ours` and `wallet2` run one scan, for a tracer or for valgrind. `compare` runs
// both, and prints how they differ. `leak-branch` and `leak-address` misuse the results, to show
// that valgrind notices. The exit status is 1 if it did.
#include <malloc.h>

#include <fstream>
#include <iostream>
#include <set>
#include <sstream>

#include "hex.h"
#include "monero/Curve.h"
#include "monero/Sieve.h"

using namespace tacit;
using Transactions = std::vector<const TransactionView*>;
using ViewKeys = std::vector<crypto::secret_key>;
using Findings = std::vector<std::vector<Candidate>>;

extern "C" {
// One thread, so that a trace has one order.
int __wrap_get_nprocs() { return 1; }

// A tracer looks for this name, before and after the scan.
__attribute__((noinline)) void traceBoundary() { asm volatile("" ::: "memory"); }

// A static program keeps glibc's `free` under valgrind, and that looks into the block for a mark of
// its own.
void __real_free(void* block);
void __wrap_free(void* block) {
  if (block) VALGRIND_MAKE_MEM_DEFINED(block, malloc_usable_size(block));
  __real_free(block);
}

// `variantForThisCore`. valgrind hides what the processor is, so PROBE_VARIANT says.
CurveVariant __real__ZN5tacit18variantForThisCoreEv();
CurveVariant __wrap__ZN5tacit18variantForThisCoreEv() {
  static const char* const wanted = std::getenv("PROBE_VARIANT");
  if (!wanted) return __real__ZN5tacit18variantForThisCoreEv();
  return wanted == std::string_view("standard") ? CurveVariant::standard
                                                : CurveVariant::alternative;
}
}

namespace {

Findings scanAsWeDo(const Transactions& transactions, const ViewKeys& viewKeys) {
  std::vector<SieveOrder> orders;
  for (const auto& viewKey : viewKeys) orders.push_back({&viewKey, 0});
  return sieve(transactions, orders, std::atomic<bool>(false));
}

// Monero's functions, as wallet2's `process_parsed_blocks` and `is_out_to_acc_precomp` call them.
std::vector<Candidate> scanAsWallet2Does(const Transactions& transactions,
                                         const crypto::secret_key& viewKey) {
  std::vector<Candidate> found;
  for (uint32_t position = 0; position < transactions.size(); ++position) {
    const auto& transaction = *transactions[position];
    const std::vector outputs(transaction.outputs.begin(), transaction.outputs.end());
    const auto tryKey = [&](const crypto::public_key& key, uint32_t first, size_t end) {
      crypto::key_derivation derivation;
      if (!crypto::generate_key_derivation(key, viewKey, derivation)) derivation = {{{1}}};
      for (uint32_t index = first; index < end; ++index) {
        const auto& output = outputs[index];
        if (output.viewTag) {
          crypto::view_tag tag;
          crypto::derive_view_tag(derivation, index, tag);
          if (tag.data != *output.viewTag) continue;
        }
        crypto::public_key spendKey;
        if (crypto::derive_subaddress_public_key(output.key, derivation, index, spendKey)) {
          found.push_back({position, index, fingerprintOf(spendKey)});
        }
      }
    };
    for (const auto& key : transaction.keys) tryKey(key, 0, outputs.size());
    for (uint32_t index = 0; index < transaction.additionalKeys.size(); ++index) {
      tryKey(transaction.additionalKeys[index], index, index + 1);
    }
  }
  return found;
}

void compare(const Transactions& transactions, const ViewKeys& viewKeys) {
  const Findings findings = scanAsWeDo(transactions, viewKeys);
  size_t expected = 0, missed = 0;
  for (size_t wallet = 0; wallet < viewKeys.size(); ++wallet) {
    std::set<std::tuple<uint32_t, uint32_t, Fingerprint>> ours;
    for (const auto& [transaction, output, key] : findings[wallet]) {
      ours.insert({transaction, output, key});
    }
    for (const auto& [transaction, output, key] :
         scanAsWallet2Does(transactions, viewKeys[wallet])) {
      ++expected;
      missed += !ours.count({transaction, output, key});
    }
  }
  const bool standard = variantForThisCore() == CurveVariant::standard;
  std::cout << R"({"variant":")" << (standard ? "standard" : "alternative") << R"(","expected":)"
            << expected << R"(,"missed":)" << missed << "}\n";
}

// A candidate has passed through all of the assembly, so valgrind must have followed the view key
// all that way.
__attribute__((noinline)) void leak(const Findings& findings, bool byAddress) {
  static volatile char table[256];
  uint8_t secret = 0;
  for (const auto& candidate : findings.front()) secret ^= candidate.spendKey;
  if (byAddress) {
    table[secret] = 1;
  } else if (secret > 127) {
    std::puts("high");
  }
}

}  // namespace

int main(int count, char** arguments) {
  const std::string mode = arguments[1];
  std::ostringstream file;
  file << std::ifstream(arguments[2]).rdbuf();
  const std::string bytes = file.str();
  std::vector<TransactionView> views;
  for (ByteReader reader(bytes); !reader.rest().empty();) {
    views.emplace_back(crypto::hash{}, reader.text());
  }
  Transactions transactions;
  for (const auto& view : views) transactions.push_back(&view);
  ViewKeys viewKeys(count - 3);
  for (size_t wallet = 0; wallet < viewKeys.size(); ++wallet) {
    auto& key = viewKeys[wallet].data;
    epee::from_hex::to_buffer({reinterpret_cast<uint8_t*>(key), sizeof key}, arguments[wallet + 3]);
    VALGRIND_MAKE_MEM_UNDEFINED(key, sizeof key);
  }
  if (mode == "compare") return compare(transactions, viewKeys), 0;

  // A static glibc causes reports of its own, as it starts and as it ends.
  const auto reportsBefore = VALGRIND_COUNT_ERRORS;
  // What a process sets up once is no cost of a transaction.
  scanAsWeDo({transactions.front()}, viewKeys);
  traceBoundary();
  if (mode == "ours") {
    scanAsWeDo(transactions, viewKeys);
  } else if (mode == "wallet2") {
    for (const auto& viewKey : viewKeys) scanAsWallet2Does(transactions, viewKey);
  } else {
    leak(scanAsWeDo(transactions, viewKeys), mode == "leak-address");
  }
  traceBoundary();
  std::_Exit(VALGRIND_COUNT_ERRORS > reportsBefore);
}
