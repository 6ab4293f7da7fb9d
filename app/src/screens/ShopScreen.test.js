import { fireEvent, screen } from '@testing-library/react-native';
import { getCurrentRoute, pressButton, renderScreen, server } from '../../test/appHarness';

async function renderSearch(searchText) {
  await renderScreen('Shop');
  await screen.findByText('Primers');
  fireEvent.changeText(screen.getByLabelText('Search products'), searchText);
}

describe('ShopScreen', () => {
  test('opens the products of a category', async () => {
    await renderScreen('Shop');

    await pressButton('Primers, 2 products');

    expect(getCurrentRoute()).toMatchObject({ name: 'Products', params: { category: 'Primers' } });
  });

  test('searches across categories', async () => {
    await renderSearch('emulsion');

    expect(screen.getByText('Interior Emulsion')).toBeOnTheScreen();
    expect(screen.getByText('Exterior Emulsion')).toBeOnTheScreen();
    expect(screen.queryByText('Wall Primer')).not.toBeOnTheScreen();
  });

  test('adds to the cart from the search results', async () => {
    await renderSearch('wall');

    await pressButton('Add Wall Primer, 10 L');

    expect(screen.getByLabelText('1 item, before tax, ₹1,850.00')).toBeOnTheScreen();
  });

  test('leads back to the categories from a search without results', async () => {
    await renderSearch('wallpaper');

    await pressButton('Browse categories');

    expect(screen.getByText('Primers')).toBeOnTheScreen();
  });

  test('shows a skeleton while the products load', async () => {
    server.faults.holdNext('GET /products');

    await renderScreen('Shop');

    expect(screen.getByRole('progressbar', { name: 'Loading the Shop' })).toBeOnTheScreen();
  });

  test('loads the products on a retry after a failure', async () => {
    server.faults.failNext('GET /products');
    const releaseRequest = server.faults.holdNext('GET /products');
    await renderScreen('Shop');
    releaseRequest();

    await pressButton('Try again');

    expect(await screen.findByText('Primers')).toBeOnTheScreen();
  });

  test('says so when nothing is on sale', async () => {
    server.data.products.forEach((product) => (product.active = false));

    await renderScreen('Shop');

    expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  });
});
