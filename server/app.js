const cors = require('cors');
const express = require('express');
const helmet = require('helmet');
const { createAuthenticator } = require('./middleware/authenticate');
const { setCacheControl } = require('./middleware/cache-control');
const { createErrorHandler } = require('./middleware/error-handler');
const { createRequestLogger } = require('./middleware/request-logger');
const { createAddressesRouter } = require('./routes/addresses');
const { createAnnouncementsRouter } = require('./routes/announcements');
const { createAuthRouter } = require('./routes/auth');
const { createCartRouter } = require('./routes/cart');
const { createCatalogueRouter } = require('./routes/catalogue');
const { createFormulaRouter } = require('./routes/formula');
const { createHealthRouter } = require('./routes/health');
const { createMeRouter } = require('./routes/me');
const { createOrdersRouter } = require('./routes/orders');
const { createPasswordResetRouter } = require('./routes/password-reset');
const { createRewardsRouter } = require('./routes/rewards');
const { createSavedFormulasRouter } = require('./routes/saved-formulas');
const { createSavedSchemesRouter } = require('./routes/saved-schemes');
const { ApiError } = require('./utils/errors');

/** Builds the API without listening. `logger` has `info(line)` and `error(line)`. */
function createApp({ pool, config, logger }) {
  const app = express();
  app.set('trust proxy', config.trustProxy);

  app.use(createRequestLogger({ logger }));
  // upgrade-insecure-requests would break the password page wherever PUBLIC_URL is plain http.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['ETag'], maxAge: 3600 }));
  app.use(setCacheControl('no-store'));
  app.use(express.json({ limit: '100kb' }));

  app.use(createHealthRouter({ pool }));
  app.use('/auth', createAuthRouter({ pool, config }));
  app.use('/auth', createPasswordResetRouter({ pool }));

  app.use(createAuthenticator({ pool, config }));
  app.use('/me', createMeRouter({ pool }));
  app.use('/addresses', createAddressesRouter({ pool }));
  app.use('/formula', createFormulaRouter({ pool }));
  app.use('/cart', createCartRouter({ pool }));
  app.use('/orders', createOrdersRouter({ pool }));
  app.use('/saved-formulas', createSavedFormulasRouter({ pool }));
  app.use('/saved-schemes', createSavedSchemesRouter({ pool }));
  app.use('/announcements', createAnnouncementsRouter({ pool }));
  app.use(createCatalogueRouter({ pool }));
  app.use(createRewardsRouter({ pool }));

  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler({ logger }));
  return app;
}

module.exports = { createApp };
