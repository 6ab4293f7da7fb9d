const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createResetToken } = require('../../services/password-resets');
const { setUpTestContext, signIn } = require('../support/context');
const { createAccount } = require('../support/factories');

const EXPIRED_PAGE_PATTERN = /This link no longer works/;
const context = setUpTestContext();

async function createToken(account) {
  return (await createResetToken(context.pool, { userId: account.authUid, kind: 'reset' })).token;
}

async function createLink(accountFields) {
  const account = await createAccount(context.pool, accountFields);
  return { account, token: await createToken(account) };
}

function openLink(token) {
  return context.client.get(`/auth/reset?token=${token}`);
}

function submitForm(token, password = 'a new password') {
  return context.client.post('/auth/reset', String(new URLSearchParams({ token, password })));
}

async function getSignInStatus({ email }, password) {
  return (await context.client.post('/auth/login', { email, password })).status;
}

describe('GET /auth/reset', () => {
  test('does not use up the token', async () => {
    const { token } = await createLink();
    await openLink(token);

    const response = await submitForm(token);

    assert.match(response.text, /Password saved/);
  });

  test('shows the e-mail as text', async () => {
    const { token } = await createLink({ email: "o'neil&sons@example.com" });

    const response = await openLink(token);

    assert.ok(response.text.includes('<p>o&#39;neil&amp;sons@example.com</p>'));
  });

  test('lets the browser keep to plain http', async () => {
    const response = await openLink((await createLink()).token);

    assert.doesNotMatch(response.headers['content-security-policy'], /upgrade-insecure-requests/);
  });

  test('keeps the token out of caches and Referer headers', async () => {
    const { headers } = await openLink((await createLink()).token);

    assert.equal(headers['cache-control'], 'no-store');
    assert.equal(headers['referrer-policy'], 'no-referrer');
  });

  for (const query of ['', '?token=unknown', '?token=a&token=b', '?token=%00']) {
    test(`shows the expired page for the query "${query}"`, async () => {
      const response = await context.client.get(`/auth/reset${query}`);

      assert.equal(response.status, 400);
      assert.match(response.text, EXPIRED_PAGE_PATTERN);
    });
  }
});

describe('POST /auth/reset', () => {
  for (const password of ['8 chars!', ' रंग & 100% + more ', 'x'.repeat(72)]) {
    test(`makes "${password}" the password`, async () => {
      const { account, token } = await createLink();

      await submitForm(token, password);

      assert.equal(await getSignInStatus(account, password), 200);
      assert.equal(await getSignInStatus(account, account.password), 401);
    });
  }

  for (const [title, password, messagePattern] of [
    ['no password', '', /too short/],
    ['7 characters', '1234567', /too short/],
    ['4 emoji', '🎨🎨🎨🎨', /too short/],
    ['25 characters of 75 bytes', 'र'.repeat(25), /too long/],
  ]) {
    test(`shows the form with an error for ${title}`, async () => {
      const response = await submitForm((await createLink()).token, password);

      assert.equal(response.status, 400);
      assert.match(response.text, messagePattern);
    });
  }

  test('keeps the token valid after a weak password', async () => {
    const { token } = await createLink();
    await submitForm(token, 'short');

    assert.equal((await submitForm(token)).status, 200);
  });

  test('ends the sessions on all phones', async () => {
    const { account, token } = await createLink();
    const clients = [await signIn(context, account), await signIn(context, account)];

    await submitForm(token);

    for (const { get, post, refreshToken } of clients) {
      assert.equal((await get('/me')).status, 401);
      assert.equal((await post('/auth/refresh', { refreshToken })).status, 401);
    }
  });

  test("leaves another account's session alone", async () => {
    const otherClient = await signIn(context, await createAccount(context.pool));

    await submitForm((await createLink()).token);

    assert.equal((await otherClient.get('/me')).status, 200);
  });

  test('accepts a token once among 8 concurrent uses', async () => {
    const { account, token } = await createLink();
    const passwords = Array.from({ length: 8 }, (item, index) => `password ${index}`);

    const responses = await Promise.all(passwords.map((password) => submitForm(token, password)));

    const savedPasswords = passwords.filter((password, index) => responses[index].ok);
    assert.equal(savedPasswords.length, 1);
    assert.equal(await getSignInStatus(account, savedPasswords[0]), 200);
  });

  test("revokes the login's other links", async () => {
    const { account, token: olderToken } = await createLink();

    await submitForm(await createToken(account));

    assert.match((await submitForm(olderToken)).text, EXPIRED_PAGE_PATTERN);
  });

  test('refuses an expired token', async () => {
    const { account, token } = await createLink();
    await context.pool.query(
      'UPDATE password_reset_tokens SET expires_at = now() WHERE user_id = $1',
      [account.authUid],
    );

    assert.match((await submitForm(token)).text, EXPIRED_PAGE_PATTERN);
  });

  test('shows the expired page for a request without a body', async () => {
    const response = await context.client.post('/auth/reset');

    assert.match(response.text, EXPIRED_PAGE_PATTERN);
  });
});
