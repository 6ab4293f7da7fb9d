const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { assertColumn, assertFields, assertInvalidFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { createShade, deleteRow } = require('../support/factories');

const context = setUpTestContext();

async function saveNewScheme(fields) {
  const client = await createSignedInClient(context);
  const shade = await createShade(context.pool, { hex: '#A9C7BF' });
  const response = await client.post('/saved-schemes', {
    name: 'Client A',
    roomTemplate: 'living-room',
    zoneShades: { walls: shade.id },
    ...fields,
  });
  return { client, shade, response, scheme: response.body.data };
}

async function listSchemes(client) {
  return (await client.getData('/saved-schemes')).items;
}

describe('POST /saved-schemes', () => {
  test('saves a scheme that is listed with its shades', async () => {
    const { client, shade } = await saveNewScheme({ name: 'Client A' });

    const [scheme] = await listSchemes(client);

    assertFields(scheme, { name: 'Client A', zoneShades: { walls: shade.id } });
    assertColumn(scheme.shades, 'hex', ['#A9C7BF']);
  });

  for (const [description, name] of [
    ['1 character', 'A'],
    ['40 characters between spaces', ` ${'x'.repeat(40)} `],
    ['40 emoji', '🏠'.repeat(40)],
  ]) {
    test(`accepts a name of ${description}`, async () => {
      const { scheme } = await saveNewScheme({ name });

      assert.equal(scheme.name, name.trim());
    });
  }

  for (const [description, fields] of [
    ['an empty name', { name: '' }],
    ['a name of spaces', { name: '   ' }],
    ['a name of 41 characters', { name: 'x'.repeat(41) }],
    ['an unknown room', { roomTemplate: 'garage' }],
    ['no painted zone', { zoneShades: {} }],
    ['an unknown zone', { zoneShades: { floor: randomUUID() } }],
    ['a malformed shade id', { zoneShades: { walls: 'CO-214' } }],
  ]) {
    test(`refuses ${description}`, async () => {
      const { response } = await saveNewScheme(fields);

      assertInvalidFields(response, Object.keys(fields));
    });
  }

  test('names the zone of an unknown shade', async () => {
    const { response } = await saveNewScheme({ zoneShades: { trim: randomUUID() } });

    assertInvalidFields(response, ['zoneShades.trim']);
  });
});

describe('PATCH /saved-schemes/:id', () => {
  test('renames a scheme and keeps the rest', async () => {
    const { client, scheme } = await saveNewScheme();

    await client.patch(`/saved-schemes/${scheme.id}`, { name: 'Client B' });

    assert.deepEqual(await listSchemes(client), [{ ...scheme, name: 'Client B' }]);
  });

  test('replaces the room and the zones', async () => {
    const { client, scheme, shade } = await saveNewScheme();
    const changes = { roomTemplate: 'study', zoneShades: { ceiling: shade.id } };

    const response = await client.patch(`/saved-schemes/${scheme.id}`, changes);

    assertFields(response.body.data, changes);
  });

  for (const [field, changes] of [
    ['name', { name: ' ' }],
    ['zoneShades.walls', { zoneShades: { walls: randomUUID() } }],
  ]) {
    test(`validates ${field}`, async () => {
      const { client, scheme } = await saveNewScheme();

      assertInvalidFields(await client.patch(`/saved-schemes/${scheme.id}`, changes), [field]);
    });
  }
});

describe('a scheme whose shade was deleted', () => {
  test('is listed with the zone that lost it', async () => {
    const { client, scheme, shade } = await saveNewScheme();

    await deleteRow(context.pool, 'shades', shade.id);

    assert.deepEqual(await listSchemes(client), [{ ...scheme, shades: [] }]);
  });

  test('can be renamed', async () => {
    const { client, scheme, shade } = await saveNewScheme();
    await deleteRow(context.pool, 'shades', shade.id);

    const response = await client.patch(`/saved-schemes/${scheme.id}`, { name: 'Client B' });

    assert.equal(response.body.data.name, 'Client B');
  });
});

test('DELETE /saved-schemes/:id removes the scheme from the list', async () => {
  const { client, scheme } = await saveNewScheme();

  await client.delete(`/saved-schemes/${scheme.id}`);

  assert.deepEqual(await listSchemes(client), []);
});
