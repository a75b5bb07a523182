#pragma once

#include <string>

// Monero's build generates this from the translations of its command-line wallet. The app has its
// own.
static bool find_embedded_file(const std::string&, std::string&) { return false; }
