const { generateKeyPairSync, randomUUID } = require('node:crypto');
const http = require('node:http');
const http2 = require('node:http2');
const { text } = require('node:stream/consumers');
const { md, pki } = require('node-forge');
const { renderAnnouncementPush } = require('../../templates/push-messages');
const { listenOnLoopback } = require('./loopback-server');

const ORDER_PUSH = {
  token: 'device-token',
  title: 'Order ORD-20270109-0001 dispatched',
  body: 'Your order is on its way.',
  data: { type: 'order', orderId: randomUUID(), status: 'Dispatched' },
};

// A control character takes 6 bytes in JSON, more than any other.
const LARGEST_PUSH = {
  token: 'device-token',
  ...renderAnnouncementPush({
    announcementId: randomUUID(),
    title: '\u0001'.repeat(5000),
    body: '\u0001'.repeat(5000),
  }),
};

function generatePemKeyPair(type, options) {
  return generateKeyPairSync(type, {
    ...options,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

const EC_KEYS = generatePemKeyPair('ec', { namedCurve: 'P-256' });
const RSA_KEYS = generatePemKeyPair('rsa', { modulusLength: 2048 });

function createLoopbackCertificate() {
  const certificate = pki.createCertificate();
  const name = [{ name: 'commonName', value: 'Gateway stub' }];
  const ipAddressType = 7;
  certificate.publicKey = pki.publicKeyFromPem(RSA_KEYS.publicKey);
  certificate.validity = { notBefore: new Date(0), notAfter: new Date('2100-01-01') };
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: ipAddressType, ip: '127.0.0.1' }] },
  ]);
  certificate.sign(pki.privateKeyFromPem(RSA_KEYS.privateKey), md.sha256.create());
  return pki.certificateToPem(certificate);
}

const CERTIFICATE = createLoopbackCertificate();

/** Records each request and gives each the same response, or resets it if `isDropped`. */
async function startStub(t, server, { status = 200, headers, body, isDropped } = {}) {
  const requests = [];
  server.on('request', async (req, res) => {
    requests.push({ path: req.url, headers: req.headers, body: await text(req) });
    if (isDropped) res.destroy(new Error('Dropped by the stub'));
    else res.writeHead(status, headers).end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  const { port } = await listenOnLoopback(t, server);
  return { port, requests };
}

async function startApnsStub(t, response) {
  const server = http2.createSecureServer({ key: RSA_KEYS.privateKey, cert: CERTIFICATE });
  const { port, requests } = await startStub(t, server, response);
  return { url: `https://127.0.0.1:${port}`, ca: CERTIFICATE, requests };
}

async function startFcmStub(t, response) {
  const { port, requests } = await startStub(t, http.createServer(), response);
  return { url: `http://127.0.0.1:${port}`, requests };
}

module.exports = { ORDER_PUSH, LARGEST_PUSH, EC_KEYS, RSA_KEYS, startApnsStub, startFcmStub };
