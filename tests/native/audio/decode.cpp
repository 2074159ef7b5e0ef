// Decodes ADTS from stdin to float32 on stdout, from memory, as the library's decodeAudioData does.
#include <audioapi/libs/ffmpeg/FFmpegDecoding.cpp>

#include <cstdio>

int main() {
  std::vector<char> adts;
  for (int byte; (byte = std::getchar()) != EOF;) adts.push_back(static_cast<char>(byte));

  audioapi::ffmpeg_decoder::FFmpegDecoder decoder;
  if (decoder.openMemory(48000, adts.data(), adts.size()).is_err()) {
    std::fputs("refused", stdout);
    return 0;
  }
  std::vector<float> samples(4096);
  while (const size_t frames = decoder.readPcmFrames(samples.data(), samples.size())) {
    std::fwrite(samples.data(), sizeof(float), frames, stdout);
  }
}
