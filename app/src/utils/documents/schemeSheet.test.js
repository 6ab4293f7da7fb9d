import { createSchemeSheet } from './schemeSheet';

const SEA_MIST = { name: 'Sea Mist', code: 'CO-214', hex: '#A9C7BF' };

function createSheet(overrides) {
  return createSchemeSheet({
    name: 'Client A',
    roomName: 'Study',
    roomSvg: '<svg></svg>',
    shadesByZone: { walls: SEA_MIST },
    date: new Date(2027, 0, 6),
    ...overrides,
  });
}

test('embeds the room as markup', () => {
  expect(createSheet({ roomSvg: '<svg id="room"></svg>' }).html).toContain('<svg id="room"></svg>');
});

test('lists the zone, name and code of a shade', () => {
  expect(createSheet({ shadesByZone: { trim: SEA_MIST } }).html).toMatch(/Trim.*Sea Mist.*CO-214/s);
});

test('omits an unpainted zone', () => {
  expect(createSheet({ shadesByZone: { walls: SEA_MIST, trim: null } }).html).not.toContain('Trim');
});

test("gives the dealer's name and phone number", () => {
  const account = { firmName: 'Lakeview Paints', phone: '020 5550 1042' };

  expect(createSheet({ account }).html).toContain('Lakeview Paints · 020 5550 1042');
});

test('says that printed colours are approximate', () => {
  expect(createSheet().html).toContain('Printed and screen colours are approximate');
});

test('gives an unnamed scheme a default file name', () => {
  expect(createSheet({ name: undefined }).fileName).toBe('Colour scheme');
});

test.each([
  ['scheme', { name: '<b>A & B</b>' }],
  ['shade', { shadesByZone: { walls: { ...SEA_MIST, name: '<b>A & B</b>' } } }],
  ['firm', { account: { firmName: '<b>A & B</b>' } }],
])('escapes markup in the %s name', (_field, overrides) => {
  const { html } = createSheet(overrides);

  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});
