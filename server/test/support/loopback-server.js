const { once } = require('node:events');

/** Listens on a free loopback port for the length of test `t`. */
async function listenOnLoopback(t, server) {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.close();
    dropConnections();
  });
  return { port: server.address().port, dropConnections };
}

module.exports = { listenOnLoopback };
