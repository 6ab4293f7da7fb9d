const morgan = require('morgan');

// The query string is left out because it can hold a password reset token.
morgan.token('path', (req) => req.originalUrl.split('?')[0]);

function createRequestLogger({ logger }) {
  return morgan(':method :path :status :response-time ms', {
    stream: { write: (line) => logger.info(line.trimEnd()) },
    // Phones poll /health to detect connectivity.
    skip: (req) => req.path === '/health',
  });
}

module.exports = { createRequestLogger };
