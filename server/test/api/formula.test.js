const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { createFormula } = require('../support/factories');

const context = setUpTestContext();

function requestFormula(client, selection) {
  return client.get(`/formula?${new URLSearchParams(selection)}`);
}

describe('GET /formula', () => {
  test('prices a pack as its base price plus its colorants', async () => {
    const client = await createSignedInClient(context);
    const selection = await createFormula(context.pool, {
      packSize: { volumeMl: 1000, basePrice: '400.00' },
      lines: [
        { mlPerLitre: '12', pricePerMl: '2.00' },
        { mlPerLitre: '3', pricePerMl: '5.00' },
      ],
    });

    const response = await requestFormula(client, selection);

    assert.equal(response.body.data.unitPrice, '439.00');
  });
});
