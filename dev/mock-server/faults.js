const timers = require('node:timers/promises');

const { ApiError } = require('../../server/utils/errors');

const DEFAULT_SWITCHES = { delayMs: 0, isOffline: false, errorStatus: null };
const ERROR_CODES_BY_STATUS = {
  400: 'validation_failed',
  401: 'unauthorized',
  403: 'not_activated',
  404: 'not_found',
  429: 'rate_limited',
  500: 'internal_error',
};

function sendFailure(res, status, code = ERROR_CODES_BY_STATUS[status] ?? 'service_unavailable') {
  res.status(status).json(new ApiError(code));
}

/** A `route` is a method and a path, as in 'POST /orders'. Each queued fault affects one request. */
function createFaultInjector(getData) {
  let queuedFaults = [];

  const faults = {
    ...DEFAULT_SWITCHES,
    /** Answers with `status` without handling the request. `code` is an optional error code. */
    failNext(route, status = 500, code) {
      queuedFaults.push({ type: 'fail', route, status, code });
    },
    /** Handles the request, then destroys its socket. */
    dropNextResponse(route) {
      queuedFaults.push({ type: 'drop', route });
    },
    /** Leaves the request unhandled until the returned function is called. */
    holdNext(route) {
      let releaseRequest;
      const released = new Promise((resolve) => (releaseRequest = resolve));
      queuedFaults.push({ type: 'hold', route, released });
      return releaseRequest;
    },
    expireAccessTokens() {
      for (const session of getData().sessions) session.accessTokens = [];
    },
  };

  function dequeueFault(type, req) {
    const route = `${req.method} ${req.path}`;
    const fault = queuedFaults.find((queued) => queued.type === type && queued.route === route);
    queuedFaults = queuedFaults.filter((queued) => queued !== fault);
    return fault;
  }

  async function injectFaults(req, res, next) {
    await dequeueFault('hold', req)?.released;
    if (faults.delayMs > 0) await timers.setTimeout(faults.delayMs);
    if (faults.isOffline) return req.socket.destroy();
    if (faults.errorStatus) return sendFailure(res, faults.errorStatus);

    const failure = dequeueFault('fail', req);
    if (failure) return sendFailure(res, failure.status, failure.code);
    if (dequeueFault('drop', req)) res.end = () => req.socket.destroy();
    next();
  }

  /** Sets the switches in the request's body and turns the others off. */
  function updateSwitches(req, res) {
    const { delayMs, isOffline, errorStatus } = { ...DEFAULT_SWITCHES, ...req.body };
    res.json(Object.assign(faults, { delayMs, isOffline, errorStatus }));
  }

  function resetFaults() {
    queuedFaults = [];
    Object.assign(faults, DEFAULT_SWITCHES);
  }

  return { faults, injectFaults, updateSwitches, resetFaults };
}

module.exports = { createFaultInjector };
