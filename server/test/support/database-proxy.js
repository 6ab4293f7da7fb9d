const net = require('node:net');
const { pipeline } = require('node:stream');
const { listenOnLoopback } = require('./loopback-server');

/**
 * Starts a loopback TCP proxy to `databaseUrl`. During an outage it drops every connection and
 * resets new ones, as a restart of PostgreSQL does.
 */
async function startDatabaseProxy(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  let isDown = false;

  const server = net.createServer((socket) => {
    if (isDown) socket.resetAndDestroy();
    else pipeline(socket, net.connect(target), socket, () => socket.destroy());
  });
  const { port, dropConnections } = await listenOnLoopback(t, server);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    beginOutage() {
      isDown = true;
      dropConnections();
    },
    endOutage() {
      isDown = false;
    },
  };
}

module.exports = { startDatabaseProxy };
