const { once } = require('node:events');
const http = require('node:http');
const { createMessageClasses } = require('./message-classes');
const { StartupError } = require('./startup');

// Longer than a proxy's usual 60 seconds, so the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65000;
const IDLE_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 25000;

/** `variableName` is the environment variable that sets `port`, for the error message. */
async function listenOnPort(server, { port, listenAddress, variableName }) {
  try {
    await once(server.listen(port, listenAddress), 'listening');
  } catch (error) {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`
        : `Cannot listen on ${variableName} ${port}: ${error.message}`,
    );
  }
}

async function startHttpServer(app, { port, listenAddress }) {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, ...createMessageClasses(app) };
  const server = http.createServer(options, app);
  await listenOnPort(server, { port, listenAddress, variableName: 'PORT' });
  return server;
}

/** Refuses new connections and resolves once the requests in progress have their responses. */
async function drainHttpServer(server) {
  // close() alone lets a keep-alive connection that is busy now stay open and send more requests.
  server.prependListener('request', (req, res) => res.setHeader('Connection', 'close'));
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
}

/** Resolves on SIGTERM or SIGINT. The process then has SHUTDOWN_TIMEOUT_MS to end by itself. */
async function waitForShutdownSignal(logger) {
  // The listeners stay, because npm forwards a signal that the terminal has already sent.
  const signal = await new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info(`Received ${signal}: finishing requests and jobs`);
  setTimeout(() => {
    logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

module.exports = { listenOnPort, startHttpServer, drainHttpServer, waitForShutdownSignal };
