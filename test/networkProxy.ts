import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A loopback proxy in front of the test server, which a test can disconnect. */
export async function startNetworkProxy() {
  const serverPort = Number(new URL(process.env.TEST_API_URL).port);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const proxy = createServer((deviceSocket) => {
    if (!isConnected) return deviceSocket.destroy();
    const serverSocket = connect(serverPort, '127.0.0.1');
    for (const [socket, peer] of [
      [deviceSocket, serverSocket],
      [serverSocket, deviceSocket],
    ]) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function setConnected(nextValue: boolean) {
    isConnected = nextValue;
    if (isConnected) return;
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    setConnected,
    close() {
      setConnected(false);
      proxy.close();
    },
  };
}
