// The engine as a program: its options are the argument, and each line in or out is one message.
#include <csignal>
#include <cstdio>
#include <iostream>
#include <string>

#include "wallet_engine.h"

static void print(void*, const char* json, size_t length) {
  std::fwrite(json, 1, length, stdout);
  std::fputc('\n', stdout);
  std::fflush(stdout);
}

int main(int count, char** arguments) {
  std::signal(SIGPIPE, SIG_IGN);
  wallet_engine* engine = count == 2 ? wallet_engine_create(arguments[1], print, nullptr) : nullptr;
  if (engine == nullptr) return 1;
  for (std::string line; std::getline(std::cin, line);) {
    wallet_engine_send(engine, line.data(), line.size());
  }
  wallet_engine_destroy(engine);
}
