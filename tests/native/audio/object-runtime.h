// As much of a JavaScript engine as the audio library's bindings call: objects, strings, functions and promises.
#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/decorator.h>
#include <jsi/jsi.h>

#include <condition_variable>
#include <deque>
#include <map>
#include <mutex>

namespace jsi = facebook::jsi;

// The decorator spares us the methods that nothing calls. It forwards them to itself, so a call to one crashes.
class ObjectRuntime : public jsi::RuntimeDecorator<jsi::Runtime> {
  struct Cell {
    std::string text;
    std::map<std::string, jsi::Value> properties;
    std::shared_ptr<jsi::HostObject> host;
    std::shared_ptr<jsi::MutableBuffer> bytes;
    jsi::HostFunctionType function;
  };

  struct Handle final : PointerValue {
    explicit Handle(std::shared_ptr<Cell> cell) : cell(std::move(cell)) {}
    void invalidate() noexcept override { delete this; }
    std::shared_ptr<Cell> cell;
  };

  template <typename T>
  static T hold(Cell cell) { return make<T>(new Handle(std::make_shared<Cell>(std::move(cell)))); }
  template <typename T>
  static T holdText(const void *text, size_t length) { return hold<T>({.text = {static_cast<const char *>(text), length}}); }
  static PointerValue *clone(const PointerValue *handle) { return new Handle(static_cast<const Handle *>(handle)->cell); }
  static Cell &cellOf(const jsi::Pointer &pointer) { return *static_cast<const Handle *>(getPointerValue(pointer))->cell; }

  jsi::Object global_ = hold<jsi::Object>({});

  jsi::Value get(const jsi::Object &object, const std::string &name) {
    Cell &cell = cellOf(object);
    return cell.host ? cell.host->get(*this, jsi::PropNameID::forUtf8(*this, name)) : jsi::Value(*this, cell.properties[name]);
  }

  void set(const jsi::Object &object, const std::string &name, const jsi::Value &value) {
    cellOf(object).properties[name] = jsi::Value(*this, value);
  }

  /// A function that stores its argument in `target[name]`.
  jsi::Function storeIn(const jsi::Object &target, const char *name) {
    auto kept = std::make_shared<jsi::Value>(*this, target);
    return function([this, kept, name](const jsi::Value *args) {
      set(kept->asObject(*this), name, args[0]);
      return jsi::Value();
    });
  }

 public:
  ObjectRuntime() : RuntimeDecorator(static_cast<jsi::Runtime &>(*this)) {
    // A promise is an object that comes to have a `value` or an `error`, and an error is its message.
    set(global_, "Promise", function([this](const jsi::Value *args) {
      jsi::Object promise(*this);
      args[0].asObject(*this).asFunction(*this).call(*this, storeIn(promise, "value"), storeIn(promise, "error"));
      return jsi::Value(std::move(promise));
    }));
    set(global_, "Error", function([this](const jsi::Value *args) { return jsi::Value(*this, args[0]); }));
    set(global_, "Float32Array", function([this](const jsi::Value *args) { return jsi::Value(*this, args[0]); }));
  }

  jsi::Function function(std::function<jsi::Value(const jsi::Value *)> body) {
    auto call = [body](jsi::Runtime &, const jsi::Value &, const jsi::Value *args, size_t) { return body(args); };
    return hold<jsi::Function>({.function = call});
  }

  jsi::Object global() override { return make<jsi::Object>(clone(getPointerValue(global_))); }
  jsi::Value createError(const jsi::String &message) override { return jsi::Value(*this, message); }
  PointerValue *cloneString(const PointerValue *handle) override { return clone(handle); }
  PointerValue *cloneObject(const PointerValue *handle) override { return clone(handle); }
  PointerValue *clonePropNameID(const PointerValue *handle) override { return clone(handle); }

  jsi::PropNameID createPropNameIDFromAscii(const char *text, size_t length) override { return holdText<jsi::PropNameID>(text, length); }
  jsi::PropNameID createPropNameIDFromUtf8(const uint8_t *text, size_t length) override { return holdText<jsi::PropNameID>(text, length); }
  jsi::String createStringFromAscii(const char *text, size_t length) override { return holdText<jsi::String>(text, length); }
  jsi::String createStringFromUtf8(const uint8_t *text, size_t length) override { return holdText<jsi::String>(text, length); }
  std::string utf8(const jsi::PropNameID &name) override { return cellOf(name).text; }
  std::string utf8(const jsi::String &text) override { return cellOf(text).text; }

  jsi::Object createObject() override { return hold<jsi::Object>({}); }
  jsi::Object createObject(std::shared_ptr<jsi::HostObject> host) override { return hold<jsi::Object>({.host = host}); }
  jsi::Value getProperty(const jsi::Object &object, const jsi::String &name) override { return get(object, utf8(name)); }
  jsi::Value getProperty(const jsi::Object &object, const jsi::PropNameID &name) override { return get(object, utf8(name)); }
  void setPropertyValue(const jsi::Object &object, const jsi::String &name, const jsi::Value &value) override { set(object, utf8(name), value); }
  void setPropertyValue(const jsi::Object &object, const jsi::PropNameID &name, const jsi::Value &value) override { set(object, utf8(name), value); }
  void setExternalMemoryPressure(const jsi::Object &, size_t) override {}

  jsi::ArrayBuffer createArrayBuffer(std::shared_ptr<jsi::MutableBuffer> bytes) override { return hold<jsi::ArrayBuffer>({.bytes = bytes}); }
  bool isArrayBuffer(const jsi::Object &object) const override { return cellOf(object).bytes != nullptr; }
  size_t size(const jsi::ArrayBuffer &buffer) override { return cellOf(buffer).bytes->size(); }
  uint8_t *data(const jsi::ArrayBuffer &buffer) override { return cellOf(buffer).bytes->data(); }

  bool isFunction(const jsi::Object &object) const override { return cellOf(object).function != nullptr; }
  jsi::Function createFunctionFromHostFunction(const jsi::PropNameID &, unsigned, jsi::HostFunctionType body) override {
    return hold<jsi::Function>({.function = body});
  }
  jsi::Value call(const jsi::Function &callee, const jsi::Value &self, const jsi::Value *args, size_t count) override {
    return cellOf(callee).function(*this, self, args, count);
  }
  jsi::Value callAsConstructor(const jsi::Function &callee, const jsi::Value *args, size_t count) override {
    return call(callee, jsi::Value(), args, count);
  }
};

/// The JS thread's queue, which the test's main thread works through.
class JsQueue : public facebook::react::CallInvoker {
 public:
  void invokeAsync(facebook::react::CallFunc &&job) noexcept override {
    std::scoped_lock lock(mutex_);
    jobs_.push_back(std::move(job));
    added_.notify_one();
  }

  void invokeSync(facebook::react::CallFunc &&) override { std::abort(); }

  void runNext(jsi::Runtime &runtime) {
    std::unique_lock lock(mutex_);
    added_.wait(lock, [this] { return !jobs_.empty(); });
    auto job = std::move(jobs_.front());
    jobs_.pop_front();
    lock.unlock();
    job(runtime);
  }

 private:
  std::mutex mutex_;
  std::condition_variable added_;
  std::deque<facebook::react::CallFunc> jobs_;
};
