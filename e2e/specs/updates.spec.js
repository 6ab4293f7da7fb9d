const { getButton, getText, signIn } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('acceptance 11: opening an unread promotion marks it read and lowers the badge', async ({
  page,
}) => {
  await signIn(page);
  await getButton(page, 'Updates, 2 unread').click();

  await getButton(page, /^Season prices on 20 L packs, Promotion, .*, unread$/).click();
  await expect(getText(page, /^Deep base sells out first/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Season prices on 20 L packs, .*, read$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Updates, 1 unread')).toBeVisible();
});
