const { IncomingMessage, ServerResponse } = require('node:http');

function createSubclass(Base, prototype) {
  function Subclass(...args) {
    Base.call(this, ...args);
  }
  Subclass.prototype = prototype;
  return Subclass;
}

/**
 * Options for http.createServer that create each request and response with the prototype of `app`.
 * Otherwise Express replaces both prototypes on every request, which defeats V8's inline caches in
 * every middleware.
 */
function createMessageClasses(app) {
  return {
    IncomingMessage: createSubclass(IncomingMessage, app.request),
    ServerResponse: createSubclass(ServerResponse, app.response),
  };
}

module.exports = { createMessageClasses };
