// Prints the stamps' clock and that of performance.now(), each by the code that it has for Apple's systems.
#include <cstdio>

#define __APPLE__
#include <audioapi/core/utils/InputStream.h>
#include <react/timing/primitives.h>

int main() {
  std::printf("[%.6f, %.6f]", audioapi::uptimeMs(), facebook::react::HighResTimeStamp::now().toDOMHighResTimeStamp());
}
