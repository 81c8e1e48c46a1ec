"""A minimal Socket.IO client: Engine.IO packet 4 carries connect (0), event (2) and refusal (4)."""

import json
import time
from contextlib import contextmanager

from websockets.sync.client import connect


class SocketClient:
    def __init__(self, websocket, auth):
        self.websocket = websocket
        websocket.recv(10)
        websocket.send("40" + json.dumps(auth))
        reply = websocket.recv(10)
        self.refusal = json.loads(reply[2:])["message"] if reply.startswith("44") else None

    def receive_event(self, timeout_seconds=10):
        packet = self.websocket.recv(timeout_seconds)
        return tuple(json.loads(packet.removeprefix("42")))

    def wait_for_event(self, name, timeout_seconds, id=None):
        """Skips other events, and answers the server's pings (2) with pongs (3)."""
        deadline = time.monotonic() + timeout_seconds
        while True:
            packet = self.websocket.recv(deadline - time.monotonic())
            if packet == "2":
                self.websocket.send("3")
            elif json.loads(packet.removeprefix("42")) == [name, {"id": id}]:
                return


@contextmanager
def connect_socket(base_url, member):
    url = base_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    with connect(url, proxy=None) as websocket:
        yield SocketClient(websocket, {"token": member.token, "orgId": str(member.org_id)})
