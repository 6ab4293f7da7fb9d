const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const Ajv = require('ajv/dist/2020');
const addFormats = require('ajv-formats');
const YAML = require('yaml');

// Absolute references let Ajv compile each shared schema once, not once per response.
const openApi = YAML.parse(
  fs
    .readFileSync(path.join(__dirname, '../../openapi.yaml'), 'utf8')
    .replaceAll('#/components/schemas/', 'openapi.yaml#/components/schemas/'),
);
const ajv = addFormats(new Ajv({ strict: false, validateSchema: false, inlineRefs: false }));
ajv.addSchema({ components: openApi.components }, 'openapi.yaml');

function findOperation(method, pathname) {
  const template = Object.keys(openApi.paths).find((candidate) =>
    new RegExp(`^${candidate.replace('{id}', '[^/]+')}$`).test(pathname),
  );
  return openApi.paths[template]?.[method.toLowerCase()];
}

function findResponse(operation, status) {
  const response = operation.responses[status] ?? operation.responses.default;
  return response.$ref ? openApi.components.responses[path.basename(response.$ref)] : response;
}

/** Fails unless openapi.yaml describes this response: its path, status, body and error code. */
function assertMatchesOpenApi({ method, url, status, body }) {
  const label = `${method} ${url} ${status}`;
  const operation = findOperation(method, url.split('?')[0]);
  assert.ok(operation, `${label}: openapi.yaml has no such operation`);

  const response = findResponse(operation, status);
  const schema = response.content?.['application/json']?.schema;
  if (!schema) return;
  const validateBody = ajv.compile(schema);
  assert.ok(validateBody(body), `${label}: ${JSON.stringify(validateBody.errors)}`);
  if (!body.success) {
    assert.ok(
      response.description.includes(`\`${body.code}\``),
      `${label}: undocumented ${body.code}`,
    );
  }
}

module.exports = { openApi, assertMatchesOpenApi };
