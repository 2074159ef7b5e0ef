// Just enough of Android's and React Native's classes for the patched files to compile and run on a desktop JVM.
// They are written from the documented behaviour, so they show that a patch is sound, not what a phone does.

const REACT = {
  'com.facebook.react.bridge.ReadableArray': 'public interface ReadableArray { int size(); String getString(int index); }',
  'com.facebook.react.bridge.ReadableMapKeySetIterator': `
    public interface ReadableMapKeySetIterator { boolean hasNextKey(); String nextKey(); }`,
  'com.facebook.react.bridge.ReadableMap': `
    public class ReadableMap extends java.util.HashMap<String, Object> {
      public boolean hasKey(String key) { return containsKey(key); }
      public String getString(String key) { return (String) get(key); }
      public int getInt(String key) { return (Integer) get(key); }
      public boolean getBoolean(String key) { return (Boolean) get(key); }
      public ReadableMap getMap(String key) { return (ReadableMap) get(key); }
      public ReadableArray getArray(String key) { return (ReadableArray) get(key); }
      public ReadableMapKeySetIterator keySetIterator() { throw new UnsupportedOperationException(); }
    }`
}

const SOCKETS = 'com.asterinet.react.tcpsocket'

export const SOCKET_FAKES = {
  ...REACT,
  'android.content.Context': 'public class Context {}',
  'android.net.Network': 'public class Network { public void bindSocket(java.net.Socket socket) {} }',
  [`${SOCKETS}.ResolvableOption`]: 'class ResolvableOption { ResolvableOption(Object... ignored) {} }',
  [`${SOCKETS}.KeystoreInfo`]: 'class KeystoreInfo { KeystoreInfo(Object... ignored) {} }',
  [`${SOCKETS}.SSLCertificateHelper`]: `
    import javax.net.ssl.*;
    class SSLCertificateHelper {
      static SSLServerSocketFactory createServerSocketFactory(Object... ignored) { return null; }
      static SSLSocketFactory createCustomTrustedSocketFactory(Object... ignored) { return null; }
      static SSLSocketFactory createBlindSocketFactory() { return null; }
      static com.facebook.react.bridge.ReadableMap getCertificateInfo(Object... ignored) { return null; }
    }`,
  [`${SOCKETS}.TcpEventListener`]: `
    import java.util.concurrent.*;
    public class TcpEventListener {
      final BlockingQueue<Integer> accepted = new LinkedBlockingQueue<>();
      final BlockingQueue<Integer> closed = new LinkedBlockingQueue<>();
      void onConnection(int serverId, int clientId, java.net.Socket socket) { accepted.add(clientId); }
      void onClose(int id, Exception error) { closed.add(id); }
      void onSecureConnection(Object... ignored) {}
      void onData(int id, byte[] data) {}
      void onEnd(int id) {}
      void onWritten(int id, int messageId, Exception error) {}
      void onError(int id, Exception error) {}
    }`
}

export const ZEROCONF_FAKES = {
  ...REACT,
  'com.facebook.react.bridge.WritableArray': `
    public class WritableArray extends java.util.ArrayList<String> { public void pushString(String text) { add(text); } }`,
  'com.facebook.react.bridge.WritableNativeArray': 'public class WritableNativeArray extends WritableArray {}',
  'com.facebook.react.bridge.WritableMap': `
    public class WritableMap extends ReadableMap {
      public void putString(String key, String value) { put(key, value); }
      public void putInt(String key, int value) { put(key, value); }
      public void putArray(String key, WritableArray value) { put(key, value); }
      public void putMap(String key, WritableMap value) { put(key, value); }
    }`,
  'com.facebook.react.bridge.WritableNativeMap': 'public class WritableNativeMap extends WritableMap {}',
  'com.facebook.react.bridge.ReactApplicationContext': `
    public class ReactApplicationContext extends java.util.HashMap<String, Object> {
      public Object getSystemService(String name) { return get(name); }
    }`,
  'com.balthazargronon.RCTZeroconf.ZeroconfModule': `
    public class ZeroconfModule {
      public static final String EVENT_START = "start", EVENT_STOP = "stop", EVENT_ERROR = "error", EVENT_FOUND = "found",
        EVENT_REMOVE = "remove", EVENT_RESOLVE = "resolved", EVENT_PUBLISHED = "published", EVENT_UNREGISTERED = "gone",
        KEY_SERVICE_NAME = "name", KEY_SERVICE_FULL_NAME = "fullName", KEY_SERVICE_HOST = "host",
        KEY_SERVICE_PORT = "port", KEY_SERVICE_ADDRESSES = "addresses", KEY_SERVICE_TXT = "txt";
      public final java.util.Map<String, Object> lastEvents = new java.util.HashMap<>();
      public void sendEvent(Object context, String name, Object value) { lastEvents.put(name, value); }
    }`,
  'android.annotation.SuppressLint': 'public @interface SuppressLint { String value(); }',
  'android.content.Context': 'public class Context { public static final String NSD_SERVICE = "nsd", WIFI_SERVICE = "wifi"; }',
  'android.os.Build': `
    public class Build {
      public static class VERSION { public static final int SDK_INT = 33; }
      public static class VERSION_CODES { public static final int LOLLIPOP = 21; }
    }`,
  'android.os.Looper': 'public class Looper { public static Looper getMainLooper() { return new Looper(); } }',
  'android.os.Handler': `
    public class Handler {
      public static final java.util.Queue<Runnable> waiting = new java.util.ArrayDeque<>();
      public static long waitedMs;
      public Handler(Looper looper) {}
      public void postDelayed(Runnable task, long ms) { waiting.add(() -> { waitedMs += ms; task.run(); }); }
    }`,
  'android.net.wifi.WifiManager': `
    public class WifiManager {
      public int locks;
      public MulticastLock createMulticastLock(String name) { return new MulticastLock(); }
      public class MulticastLock {
        public void setReferenceCounted(boolean isCounted) {}
        public void acquire() { locks++; }
        public void release() { locks--; }
      }
    }`,
  'android.net.nsd.NsdServiceInfo': `
    public class NsdServiceInfo {
      public java.net.InetAddress host;
      public java.net.InetAddress getHost() { return host; }
      public String getServiceName() { return "room"; }
      public String getServiceType() { return "._syncedband._tcp"; }
      public int getPort() { return 47417; }
      public java.util.Map<String, byte[]> getAttributes() { return java.util.Map.of(); }
      public void setServiceName(String name) {}
      public void setServiceType(String type) {}
      public void setPort(int port) {}
      public void setAttribute(String key, String value) {}
    }`,
  'android.net.nsd.NsdManager': `
    public class NsdManager {
      public static final int PROTOCOL_DNS_SD = 1, FAILURE_ALREADY_ACTIVE = 3;
      public DiscoveryListener scanner;
      public int failingScans, busyResolves, resolves;
      public void discoverServices(String type, int protocol, DiscoveryListener listener) {
        if (failingScans-- > 0) listener.onStartDiscoveryFailed(type, 0);
        else scanner = listener;
      }
      public void stopServiceDiscovery(DiscoveryListener listener) {
        if (listener != scanner) throw new IllegalArgumentException("listener not registered");
        scanner = null;
      }
      public void resolveService(NsdServiceInfo service, ResolveListener listener) {
        boolean isBusy = resolves++ < busyResolves;
        android.os.Handler.waiting.add(() -> {
          if (isBusy) listener.onResolveFailed(service, FAILURE_ALREADY_ACTIVE);
          else listener.onServiceResolved(service);
        });
      }
      public void registerService(NsdServiceInfo service, int protocol, RegistrationListener listener) {}
      public void unregisterService(RegistrationListener listener) {}
      public interface DiscoveryListener {
        void onStartDiscoveryFailed(String type, int code); void onStopDiscoveryFailed(String type, int code);
        void onDiscoveryStarted(String type); void onDiscoveryStopped(String type);
        void onServiceFound(NsdServiceInfo service); void onServiceLost(NsdServiceInfo service);
      }
      public interface ResolveListener {
        void onResolveFailed(NsdServiceInfo service, int code); void onServiceResolved(NsdServiceInfo service);
      }
      public interface RegistrationListener {
        void onServiceRegistered(NsdServiceInfo service); void onRegistrationFailed(NsdServiceInfo service, int code);
        void onServiceUnregistered(NsdServiceInfo service); void onUnregistrationFailed(NsdServiceInfo service, int code);
      }
    }`
}
