// A tick counter that has nothing to do with steady_clock, as on an iPhone that has slept.
#pragma once

#include <cstdint>

struct mach_timebase_info_data_t {
  uint32_t numer, denom;
};

inline void mach_timebase_info(mach_timebase_info_data_t *timebase) { *timebase = {125, 3}; }
inline uint64_t mach_absolute_time() { return 24'000'000'000'123; }
