import { server } from './appHarness';

export function getProduct(name) {
  return server.data.products.find((product) => product.name === name);
}

export function getShadeId(name) {
  return server.data.shades.find((shade) => shade.name === name).id;
}
