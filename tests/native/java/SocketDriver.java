package com.asterinet.react.tcpsocket;

import com.facebook.react.bridge.ReadableMap;
import java.io.IOException;
import java.util.concurrent.ConcurrentHashMap;

public class SocketDriver {
    static final String LOOPBACK = "127.0.0.1";

    public static void main(String[] args) throws Exception {
        TcpEventListener events = new TcpEventListener();
        ReadableMap options = new ReadableMap();
        options.put("host", LOOPBACK);
        options.put("port", 0);

        int port = 0;
        for (int serverId = 0; serverId < 2; serverId++) {
            port = new TcpSocketServer(null, new ConcurrentHashMap<>(), events, serverId, options).getServerSocket().getLocalPort();
            new TcpSocketClient(events, 10 + serverId, null).connect(null, LOOPBACK, port, options, null, null);
            System.out.println("acceptedBy" + serverId + "=" + events.accepted.take());
        }

        TcpSocketClient abandoned = new TcpSocketClient(events, 12, null);
        abandoned.destroy();
        System.out.println("closed=" + events.closed.poll());
        try {
            abandoned.connect(null, LOOPBACK, port, options, null, null);
            System.out.println("abandonedDial=connected");
        } catch (IOException error) {
            System.out.println("abandonedDial=failed");
        }
        System.exit(0);
    }
}
