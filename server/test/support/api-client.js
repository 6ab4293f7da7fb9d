const assert = require('node:assert/strict');
const supertest = require('supertest');
const { assertMatchesOpenApi } = require('./openapi');

/** An HTTP client for an Express app or a base URL. It validates every response against openapi.yaml. */
function createApiClient(target, accessToken) {
  async function sendRequest(method, url, body, headers = {}) {
    const request = supertest(target)[method](url).set(headers);
    if (accessToken) request.auth(accessToken, { type: 'bearer' });
    const response = await request.send(body);
    assertMatchesOpenApi({ method, url, status: response.status, body: response.body });
    return response;
  }

  /** Returns the `data` of a GET that must succeed. */
  async function getData(url) {
    const response = await sendRequest('get', url);
    assert.equal(response.status, 200, response.text);
    return response.body.data;
  }

  return {
    sendRequest,
    getData,
    get: (url, headers) => sendRequest('get', url, undefined, headers),
    post: (url, body, headers) => sendRequest('post', url, body, headers),
    put: (url, body, headers) => sendRequest('put', url, body, headers),
    patch: (url, body, headers) => sendRequest('patch', url, body, headers),
    delete: (url) => sendRequest('delete', url),
  };
}

module.exports = { createApiClient };
