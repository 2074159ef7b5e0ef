// usage: encode CHANNELS BIT_RATE M4A_PATH CALL_FRAMES... < interleaved float32 > ADTS
// Feeds the patched library's encoder in calls of the given sizes, over and over.
#include <audioapi/libs/ffmpeg/AacEncoder.h>

#include <cstdio>

static void print(const audioapi::AacEncoder::Bytes &bytes) {
  for (uint8_t byte : bytes) putchar(byte);
}

int main(int argc, char **argv) try {
  const size_t channels = std::stoi(argv[1]);
  audioapi::AacEncoder encoder(channels, std::stoi(argv[2]), argv[3]);
  for (int call = 0; !feof(stdin); ++call) {
    std::vector<float> interleaved(channels * std::stoi(argv[4 + call % (argc - 4)]));
    const size_t frames = interleaved.empty() ? 0 : fread(interleaved.data(), channels * sizeof(float), interleaved.size() / channels, stdin);
    std::vector<float> planar(frames * channels);
    for (size_t i = 0; i < planar.size(); ++i) planar[i % channels * frames + i / channels] = interleaved[i];
    print(encoder.encode(planar));
  }
  print(encoder.close());
} catch (const std::runtime_error &error) {
  fputs(error.what(), stderr);
  return 1;
}
