import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { emulators } from '../../firebase.json';

/** A loopback TCP proxy to the Firestore emulator. Blocking it takes one client offline without telling the client. */
export async function startFirestoreProxy() {
  const { host, port } = emulators.firestore;
  const sockets = new Set();
  let isBlocked = false;

  const server = createServer((socket) => {
    if (isBlocked) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(port, host), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, host), 'listening');

  function setBlocked(value) {
    isBlocked = value;
    if (isBlocked) sockets.forEach((socket) => socket.destroy());
  }

  function closeProxy() {
    setBlocked(true);
    server.close();
  }

  return { port: server.address().port, setBlocked, closeProxy };
}
