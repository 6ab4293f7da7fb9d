const { once } = require('node:events');
const cors = require('cors');
const express = require('express');

const { ApiError } = require('../../server/utils/errors');
const { createDevRouter } = require('../dev-routes');
const { createFaultInjector } = require('./faults');
const { createMockData } = require('./fixtures');
const { accountRouter } = require('./routes/account');
const { announcementsRouter } = require('./routes/announcements');
const { authenticateRequest, authRouter } = require('./routes/auth');
const { cartRouter } = require('./routes/cart');
const { catalogueRouter } = require('./routes/catalogue');
const { ordersRouter } = require('./routes/orders');
const { rewardsRouter } = require('./routes/rewards');
const { savedItemsRouter } = require('./routes/saved-items');

/** An entry's `status` is null until the response is sent, and stays null if it is dropped. */
function createRequestRecorder(requests) {
  return (req, res, next) => {
    const { method, path, query, headers, body } = req;
    const entry = { method, path, query: { ...query }, headers, body, status: null };
    requests.push(entry);
    res.on('finish', () => (entry.status = res.statusCode));
    next();
  };
}

function sendApiError(error, req, res, next) {
  if (!(error instanceof ApiError)) return next(error);
  res.status(error.status).json(error);
}

function createMockApp({ getData, faultInjector, requests }) {
  const app = express();
  app.use(cors({ exposedHeaders: ['ETag'] }), express.json());
  app.use('/dev', createDevRouter({ sentPushes: [] }));
  app.put('/dev/faults', faultInjector.updateSwitches);

  app.use(createRequestRecorder(requests), faultInjector.injectFaults);
  app.use((req, res, next) => {
    req.data = getData();
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', (req, res) => res.sendStatus(204));
  app.use(authRouter, authenticateRequest);
  app.use(accountRouter, catalogueRouter, cartRouter, ordersRouter);
  app.use(savedItemsRouter, announcementsRouter, rewardsRouter);
  app.use(sendApiError);
  return app;
}

/**
 * Starts an in-memory stand-in for the API. It trusts the shape of its input. Tests edit the
 * returned `data` as the operator would edit the database. `reset(data)` replaces `data` and
 * clears `faults` and `requests`.
 */
async function startMockServer({ port = 0, host = '127.0.0.1', data = createMockData() } = {}) {
  const getData = () => mockServer.data;
  const faultInjector = createFaultInjector(getData);
  const requests = [];
  const httpServer = createMockApp({ getData, faultInjector, requests }).listen(port, host);
  await once(httpServer, 'listening');

  const mockServer = {
    url: `http://${host}:${httpServer.address().port}`,
    data,
    faults: faultInjector.faults,
    requests,
    reset(nextData = createMockData()) {
      mockServer.data = nextData;
      faultInjector.resetFaults();
      requests.length = 0;
    },
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
  return mockServer;
}

module.exports = { startMockServer };
