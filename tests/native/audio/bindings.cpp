// usage: bindings record BLOCK_FRAMES | collect | encode
// Runs the patched code that meets JavaScript. The library's sources are included whole, which compiles fastest.
#include <jsi/jsi.cpp>

#include <audioapi/HostObjects/sources/AudioBufferHostObject.cpp>
#include <audioapi/HostObjects/utils/AudioFileUtilsHostObject.cpp>
#include <audioapi/core/utils/AudioRecorderCallback.cpp>
#include <audioapi/events/AudioEventHandlerRegistry.cpp>
#include <audioapi/jsi/JsiHostObject.cpp>
#include <audioapi/jsi/JsiPromise.cpp>
#include <audioapi/jsi/RuntimeLifecycleMonitor.cpp>
#include <react/timing/primitives.h>

#include <cstdio>
#include <thread>

#include "object-runtime.h"

using namespace audioapi;

namespace {

constexpr int kSampleRate = 48000;
constexpr int kBufferFrames = 1920;

/// What React Native's performance.now() returns.
double performanceNow() { return facebook::react::HighResTimeStamp::now().toDOMHighResTimeStamp(); }

/// Does with a block what each system's own subclass does on its worker thread.
struct Recorder : AudioRecorderCallback {
  using AudioRecorderCallback::AudioRecorderCallback;
  void cleanup() override {}
  void receive(int frames) {
    const std::vector<float> block(frames);
    circularBuffer_[0]->push_back(block.data(), frames);
    emitAudioData();
  }
};

/// Prints a line of JSON for each block that is handed over, then for each event that JavaScript gets.
void record(ObjectRuntime &runtime, const std::shared_ptr<JsQueue> &queue, int blockFrames) {
  constexpr int kBlocks = 24;
  const auto print = runtime.function([&](const jsi::Value *args) {
    const auto event = args[0].asObject(runtime);
    const auto number = [&](const char *name) { return event.getProperty(runtime, name).asNumber(); };
    const auto route = event.getProperty(runtime, "route").asString(runtime).utf8(runtime);
    const auto latencyMs = std::isnan(number("latencyMs")) ? "null" : std::to_string(number("latencyMs"));
    std::printf(R"({"capturedAtMs":%.6f,"streamId":%g,"route":"%s","latencyMs":%s})" "\n",
                number("capturedAtMs"), number("streamId"), route.c_str(), latencyMs.c_str());
    return jsi::Value();
  });
  const auto events = std::make_shared<AudioEventHandlerRegistry>(&runtime, queue);
  const auto id = events->registerHandler(AudioEvent::AUDIO_READY, std::make_shared<jsi::Function>(print.asFunction(runtime)));
  Recorder recorder(events, kSampleRate, kBufferFrames, 1, id);

  InputStream::started("built-in", [] { return InputStream::kUnknownLatency; });
  std::thread([&] {
    for (int block = 0; block < kBlocks; ++block) {
      if (block == kBlocks / 2) std::thread([] { InputStream::started("usb", [] { return 31.5; }); }).join();
      const double fromMs = performanceNow();
      recorder.receive(blockFrames);
      std::printf(R"({"fromMs":%.6f,"toMs":%.6f})" "\n", fromMs, performanceNow());
    }
  }).join();
  for (int buffer = 0; buffer < kBlocks * blockFrames / kBufferFrames; ++buffer) queue->runNext(runtime);
}

/// Uses new buffers on the JS thread while another thread destroys old ones, as Hermes's collector does.
void collect(ObjectRuntime &runtime) {
  const auto useBuffer = [&] {
    auto buffer = std::make_shared<AudioBufferHostObject>(std::make_shared<AudioBuffer>(128, 1, kSampleRate));
    buffer->get(runtime, jsi::PropNameID::forAscii(runtime, "length"));
    return buffer;
  };
  std::vector<std::shared_ptr<AudioBufferHostObject>> garbage(200);
  for (auto &buffer : garbage) buffer = useBuffer();
  std::thread collector([&] { garbage.clear(); });
  for (int count = 0; count < 200; ++count) useBuffer();
  collector.join();
}

struct Samples : jsi::MutableBuffer {
  std::vector<float> floats = std::vector<float>(kBufferFrames);
  size_t size() const override { return floats.size() * sizeof(float); }
  uint8_t *data() override { return reinterpret_cast<uint8_t *>(floats.data()); }
};

/// Encodes mono float32 from stdin to ADTS on stdout, then prints what a call after close() is rejected with.
void encode(ObjectRuntime &runtime, const std::shared_ptr<JsQueue> &queue) {
  const auto utils = jsi::Object::createFromHostObject(runtime, std::make_shared<AudioFileUtilsHostObject>(&runtime, queue));
  const auto encoder = utils.getPropertyAsFunction(runtime, "createAacEncoder").call(runtime, 1, 128000, "").asObject(runtime);
  const auto await = [&](const jsi::Value &promise, const char *outcome) {
    queue->runNext(runtime);
    return promise.asObject(runtime).getProperty(runtime, outcome);
  };
  const auto write = [&](const jsi::Value &promise) {
    const auto bytes = await(promise, "value").asObject(runtime).getArrayBuffer(runtime);
    std::fwrite(bytes.data(runtime), 1, bytes.size(runtime), stdout);
  };

  const auto samples = std::make_shared<Samples>();
  while (const size_t frames = std::fread(samples->data(), sizeof(float), samples->floats.size(), stdin)) {
    samples->floats.resize(frames);
    const auto promise = encoder.getPropertyAsFunction(runtime, "encode").call(runtime, jsi::ArrayBuffer(runtime, samples));
    std::ranges::fill(samples->floats, 0); // The caller may reuse its samples at once.
    write(promise);
  }
  const auto close = encoder.getPropertyAsFunction(runtime, "close");
  write(close.call(runtime));
  std::fputs(await(close.call(runtime), "error").asString(runtime).utf8(runtime).c_str(), stderr);
}

} // namespace

int main(int, char **argv) {
  ObjectRuntime runtime;
  const auto queue = std::make_shared<JsQueue>();
  const std::string command = argv[1];
  if (command == "record") record(runtime, queue, std::stoi(argv[2]));
  if (command == "collect") collect(runtime);
  if (command == "encode") encode(runtime, queue);
}
