const {
  failRequests,
  getButton,
  getLabelled,
  getText,
  holdRequests,
  openTab,
  setOffline,
  signIn,
} = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { openCategory } = require('../support/cart-actions');
const { test } = require('../support/fixtures');

test('categories, search and products', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Shop');
  await captureScreen(page, 'shop-categories', getText(page, 'Interior'));

  await getLabelled(page, 'Search products').fill('wallpaper');
  await captureScreen(page, 'shop-no-results', getText(page, 'No products found'));
  await getLabelled(page, 'Search products').fill('interior pastel');
  await getButton(page, 'Add Interior Emulsion, Pastel base, 4 L').click();
  await captureScreen(page, 'shop-search', getButton(page, 'View cart'));

  await getButton(page, 'Clear search').click();
  await openCategory(page, 'Exterior');
  await getButton(page, 'Add Exterior Emulsion, Deep base, 4 L').click();
  await captureScreen(page, 'shop-products', getText(page, '2 items, before tax'));

  await failRequests(page, /^\/cart/);
  await getButton(page, 'Add Exterior Emulsion, Deep base, 1 L').click();
  await captureScreen(page, 'shop-products-edit-failed', getButton(page, 'Try again'));

  await setOffline(page, true);
  await captureScreen(page, 'shop-products-offline', getText(page, "You're offline"));
  await getButton(page, 'Back').click();
  await captureScreen(page, 'shop-offline', getText(page, "You're offline"));
});

test('loading, error and empty', async ({ page, backend }) => {
  await holdRequests(page, /^\/products/);
  await signIn(page);
  const screens = Object.entries({ shop: '/shop', 'shop-products': '/shop/Interior' });

  async function captureState(state, locator) {
    for (const [name, path] of screens) {
      await page.goto(path);
      await captureScreen(page, `${name}-${state}`, locator);
    }
  }

  await captureState('loading', page.getByRole('progressbar'));
  await failRequests(page, /^\/products/);
  await captureState('error', getButton(page, 'Try again'));
  await backend.pool.query('UPDATE products SET active = false');
  await page.unrouteAll();
  await captureState('empty', getText(page, /^(No products yet|Nothing in this category)$/));
});

test('long names and large amounts', async ({ page, backend }) => {
  await backend.pool.query(`
    UPDATE products SET category = 'Interior emulsions, distempers and decorative wall finishes'
    WHERE category = 'Interior';
    UPDATE products SET name = 'Advanced Anti-Bacterial Washable Luxury Silk Sheen Emulsion',
      image_url = NULL, sort_order = -1
    WHERE name = 'Acrylic Distemper';
    UPDATE pack_sizes SET base_price = 9999999.99 WHERE volume_ml = 5000`);
  await signIn(page);
  await openTab(page, 'Shop');
  await captureScreen(page, 'shop-long', getText(page, 'Exterior'));
  await getButton(page, /^Interior emulsions/).click();
  await getButton(page, /^Add Advanced.*, 5\sL$/).click();
  await captureScreen(page, 'shop-products-long', getButton(page, 'View cart'));
});
