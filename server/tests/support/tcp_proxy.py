"""A loopback TCP proxy that cuts or stalls the connections that pass through it."""

import socket
import threading
from contextlib import contextmanager, suppress


def connect_upstream(address):
    """`address` is a Unix socket's path, or a host and a port."""
    if not isinstance(address, str):
        return socket.create_connection(address)
    upstream = socket.socket(socket.AF_UNIX)
    upstream.connect(address)
    return upstream


def shut_down(*sockets):
    for endpoint in sockets:
        with suppress(OSError):
            endpoint.shutdown(socket.SHUT_RDWR)


class TcpProxy:
    def __init__(self, upstream_address):
        self.upstream_address = upstream_address
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.port = self.listener.getsockname()[1]
        self.lock = threading.Lock()
        self.fault = None
        self.sockets = []
        self.stalled_sockets = set()
        threading.Thread(target=self.accept_connections, daemon=True).start()

    def accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self.listener.accept()
                with self.lock:
                    self.sockets.append(client)
                    if self.fault == "cut":
                        shut_down(client)
                    elif self.fault is None:
                        self.start_forwarding(client)

    def start_forwarding(self, client):
        upstream = connect_upstream(self.upstream_address)
        self.sockets.append(upstream)
        for endpoints in ((client, upstream), (upstream, client)):
            threading.Thread(target=self.forward_bytes, args=endpoints, daemon=True).start()

    def forward_bytes(self, source, destination):
        with suppress(OSError):
            while (data := source.recv(65_536)) and source not in self.stalled_sockets:
                destination.sendall(data)
        if source not in self.stalled_sockets:
            shut_down(source, destination)

    @contextmanager
    def inject_fault(self, fault):
        """`fault` is "cut" or "stall". A stalled connection stays open and never resumes."""
        with self.lock:
            self.fault = fault
            if fault == "cut":
                shut_down(*self.sockets)
            else:
                self.stalled_sockets.update(self.sockets)
        yield
        self.fault = None

    def close(self):
        with self.lock:
            self.fault = "cut"
            shut_down(self.listener, *self.sockets)
            for endpoint in (self.listener, *self.sockets):
                endpoint.close()
