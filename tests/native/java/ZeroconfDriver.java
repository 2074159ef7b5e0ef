import android.net.nsd.NsdManager;
import android.net.nsd.NsdServiceInfo;
import android.net.wifi.WifiManager;
import android.os.Handler;
import com.balthazargronon.RCTZeroconf.ZeroconfModule;
import com.balthazargronon.RCTZeroconf.nsd.NsdServiceImpl;
import com.facebook.react.bridge.ReactApplicationContext;
import java.net.InetAddress;

public class ZeroconfDriver {
    static final int FOR_EVER = 10000;

    final NsdManager nsd = new NsdManager();
    final WifiManager wifi = new WifiManager();
    final ZeroconfModule module = new ZeroconfModule();
    final NsdServiceImpl library;

    ZeroconfDriver() {
        ReactApplicationContext context = new ReactApplicationContext();
        context.put("nsd", nsd);
        context.put("wifi", wifi);
        library = new NsdServiceImpl(module, context);
        Handler.waitedMs = 0;
    }

    void scan() {
        library.scan("syncedband", "tcp", "local.");
    }

    static ZeroconfDriver findService(int busyResolves) throws Exception {
        ZeroconfDriver phone = new ZeroconfDriver();
        phone.nsd.busyResolves = busyResolves;
        phone.scan();
        NsdServiceInfo service = new NsdServiceInfo();
        service.host = InetAddress.getByAddress(new byte[] {127, 0, 0, 1});
        phone.nsd.scanner.onServiceFound(service);
        return phone;
    }

    static void runTasks() {
        while (!Handler.waiting.isEmpty()) Handler.waiting.remove().run();
    }

    public static void main(String[] args) throws Exception {
        ZeroconfDriver phone = findService(3);
        runTasks();
        System.out.println("resolved=" + phone.module.lastEvents.get("resolved"));

        phone = findService(FOR_EVER);
        runTasks();
        System.out.println("triesWhileBlocked=" + phone.nsd.resolves);
        System.out.println("waitedMs=" + Handler.waitedMs);

        phone = findService(FOR_EVER);
        phone.library.stop();
        runTasks();
        System.out.println("triesAfterStop=" + phone.nsd.resolves);

        phone = new ZeroconfDriver();
        phone.nsd.failingScans = 1;
        phone.scan();
        try {
            phone.scan();
            System.out.println("scansAfterFailure=" + (phone.nsd.scanner != null));
            phone.library.stop();
        } catch (IllegalArgumentException error) {
            System.out.println("scansAfterFailure=" + error.getMessage());
        }
        System.out.println("locksAfterStop=" + phone.wifi.locks);
    }
}
