const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const fc = require('fast-check');
const { assertApiError } = require('../support/assertions');
const { PROPERTY_SEED } = require('../support/config');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { putCart } = require('../support/dealer-actions');
const {
  OPERATIONS,
  buildValidRequest,
  createPopulatedAccount,
  sendOperation,
} = require('../support/operations');

const context = setUpTestContext();

const EDGE_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  ' ',
  'a\0b',
  '\ud800',
  "'; --%_\\",
  'x'.repeat(3000),
  ['a', 'b'],
  { toString: null },
  `${'9'.repeat(16)}_${randomUUID()}`,
];

const arbitraryValue = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.maxSafeInteger(),
  fc.uuid(),
  fc.tuple(fc.bigInt(), fc.uuid()).map((cursorParts) => cursorParts.join('_')),
);

const MALFORMED_JSON_TEXTS = [
  '{',
  'null',
  '{"a":1e999}',
  '{"__proto__":{"items":[]}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
];
const JSON_HEADERS = { 'Content-Type': 'application/json' };
const arbitraryHeaders = fc.record({
  'Content-Type': fc.constantFrom(
    'application/json',
    'application/json; charset=utf-16',
    'application/json; charset=unknown',
    'application/x-www-form-urlencoded',
    'application/x-www-form-urlencoded; charset=unknown',
    'text/plain',
    ';',
  ),
  'Content-Encoding': fc.constantFrom('identity', 'gzip', 'br', 'unknown'),
});

/** Returns the key path of every value nested in `value`, as in ['items', '0', 'quantity']. */
function listKeyPaths(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

function listInputPaths({ accessToken, ...inputs }) {
  return listKeyPaths(inputs).filter((keyPath) => keyPath.length > 1);
}

function setValue(target, [key, ...remainingKeys], value) {
  if (remainingKeys.length === 0) target[key] = value;
  else setValue(target[key], remainingKeys, value);
}

function assertNoServerError(response) {
  assert.ok(response.status < 500, `Expected a status below 500, received ${response.status}`);
}

function checkProperty(property, examples, generatedCount) {
  const numRuns = examples.length + generatedCount;
  return fc.assert(property, { seed: PROPERTY_SEED, examples, numRuns });
}

describe('one arbitrary field in an otherwise valid request', () => {
  const operationsWithInput = OPERATIONS.filter(
    ({ contentType, parameters }) => contentType || parameters.length > 0,
  );

  for (const operation of operationsWithInput) {
    test(`never gives ${operation.name} a 500`, async () => {
      const account = await createPopulatedAccount(context);
      const inputPaths = listInputPaths(await buildValidRequest(context, operation, account));
      const examples = inputPaths.flatMap((path) => EDGE_VALUES.map((value) => [path, value]));

      async function sendWithValue(inputPath, value) {
        // These ids would change the URL to that of another operation.
        fc.pre(inputPath[0] !== 'path' || !['', '.', '..'].includes(value));
        const request = await buildValidRequest(context, operation, account);
        setValue(request, inputPath, value);

        const response = await sendOperation(context, operation, request);

        assertNoServerError(response);
        if (operation.operationId === 'placeOrder' && response.ok) {
          await putCart(account.client, [{ ...account.selection, quantity: 1 }]);
        }
      }

      const property = fc.asyncProperty(
        fc.constantFrom(...inputPaths),
        arbitraryValue,
        sendWithValue,
      );
      await checkProperty(property, examples, inputPaths.length * 3);
    });
  }
});

describe('an arbitrary body in an arbitrary encoding', () => {
  for (const { name, method, path, resourceName } of OPERATIONS.filter(
    ({ contentType }) => contentType,
  )) {
    test(`never gives ${name} a 500`, async () => {
      const { client, rowIds } = await createPopulatedAccount(context);
      const url = path.replace('{id}', rowIds[resourceName]);
      const arbitraryText = fc.oneof(fc.json(), fc.string({ unit: 'binary' }));

      const property = fc.asyncProperty(arbitraryText, arbitraryHeaders, async (text, headers) => {
        assertNoServerError(await client[method](url, text, headers));
      });

      const examples = MALFORMED_JSON_TEXTS.map((text) => [text, JSON_HEADERS]);
      await checkProperty(property, examples, 15);
    });
  }
});

describe('malformed percent-encoding in the URL', () => {
  for (const { name, method, path, parameters } of OPERATIONS) {
    if (!parameters.some((parameter) => parameter.in !== 'header')) continue;

    test(`is refused by ${name}`, async () => {
      const client = await createSignedInClient(context);
      const query = parameters.map((parameter) => `${parameter.name}=%E0%A4%A`).join('&');

      const response = await client[method](`${path.replace('{id}', '%E0%A4%A')}?${query}`);

      assert.equal(response.status, 400);
    });
  }
});

test('an arbitrary bearer token is refused with 401', async () => {
  const arbitrarySegment = fc.json().map((text) => Buffer.from(text).toString('base64url'));
  const arbitraryToken = fc.oneof(
    fc.string(),
    fc
      .array(arbitrarySegment, { minLength: 3, maxLength: 3 })
      .map((segments) => segments.join('.')),
  );

  const property = fc.asyncProperty(arbitraryToken, async (token) => {
    const response = await context.client.get('/me', { Authorization: `Bearer ${token}` });
    assertApiError(response, 401, 'unauthorized');
  });

  await checkProperty(property, [], 50);
});
