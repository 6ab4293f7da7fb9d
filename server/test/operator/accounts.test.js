const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertApiError, assertFields } = require('../support/assertions');
const { createSignedInClient, signIn } = require('../support/context');
const { createAccount, createUniqueText } = require('../support/factories');
const { acceptInvitation, sendDueMail } = require('../support/invitations');
const { setUpOperatorContext } = require('../support/operator');

const context = setUpOperatorContext();
const PASSWORD = 'chosen-by-the-dealer';

function createEmail() {
  return `${createUniqueText('shop')}@example.com`;
}

async function callCreateAccount(fields) {
  const account = {
    customerCode: createUniqueText('DL'),
    email: createEmail(),
    firmName: 'Lakeview Paints',
    contactName: 'Meera Rao',
    phone: '020 5550 1042',
    role: 'dealer',
    ...fields,
  };
  await context.operator.runSql(
    'SELECT create_account($1, $2, $3, $4, $5, $6)',
    Object.values(account),
  );
  return account;
}

function sendInvitation(account) {
  return context.operator.runSql('SELECT send_invitation($1)', [account.customerCode]);
}

async function changeLoginEmail(account, email = createEmail()) {
  await context.operator.runSql('SELECT change_login_email($1, $2)', [account.customerCode, email]);
  return email;
}

async function signInFromInvitation(email) {
  const [mail] = await sendDueMail(context, email);
  await acceptInvitation(context.client, mail, PASSWORD);
  return signIn(context, { email, password: PASSWORD });
}

describe('create_account', () => {
  test('lets the dealer set a password from the invitation and sign in', async () => {
    const account = await callCreateAccount();

    const client = await signInFromInvitation(account.email);

    assertFields(await client.getData('/me'), account);
  });

  test('accepts values as they are pasted', async () => {
    await callCreateAccount({
      customerCode: ' 0042\n',
      email: 'pasted@example.com\u00a0',
      role: 'Dealer ',
    });

    const client = await signInFromInvitation('pasted@example.com');

    assertFields(await client.getData('/me'), { customerCode: '0042', role: 'dealer' });
  });

  for (const [fields, expectedMessage] of [
    [{ role: 'shop' }, /role must be retailer, dealer or distributor, received 'shop'/],
    [{ email: 'meera@example' }, /email must be one address .* received 'meera@example'/],
    [{ email: 'a@example.com, b@example.com' }, /email must be one address/],
    [{ firmName: ' ' }, /firm_name must have 1 to 200 characters, received ' '/],
    [{ phone: null }, /phone must have 1 to 200 characters, received NULL/],
  ]) {
    test(`names the rule and the value for ${JSON.stringify(fields)}`, async () => {
      await assert.rejects(callCreateAccount(fields), expectedMessage);
    });
  }

  test('names the account that has the e-mail in another letter case', async () => {
    await callCreateAccount({ customerCode: 'DL-7', email: 'taken@example.com' });

    await assert.rejects(
      callCreateAccount({ email: 'Taken@Example.com' }),
      /already the login of DL-7/,
    );
  });

  test('names a customer code that is in use', async () => {
    await callCreateAccount({ customerCode: 'DL-8' });

    await assert.rejects(callCreateAccount({ customerCode: 'DL-8' }), {
      message: /customer_code_must_be_unique/,
      detail: /DL-8/,
    });
  });
});

describe('send_invitation', () => {
  test('mails a new link that works', async () => {
    const account = await callCreateAccount();
    await sendDueMail(context, account.email);

    await sendInvitation(account);

    const client = await signInFromInvitation(account.email);
    assert.equal((await client.get('/me')).status, 200);
  });

  test('replaces an invitation that is still waiting', async () => {
    const account = await callCreateAccount();

    await sendInvitation(account);

    assert.equal((await sendDueMail(context, account.email)).length, 1);
  });

  for (const [fields, expectedMessage] of [
    [{ active: false }, /cannot be invited: active is false/],
    [{ deletionRequestedAt: 'now' }, /cannot be invited: deletion_requested_at is set/],
    [{ authUid: null }, /cannot be invited: it has no login/],
  ]) {
    test(`refuses an account with ${JSON.stringify(fields)}`, async () => {
      await assert.rejects(
        sendInvitation(await createAccount(context.pool, fields)),
        expectedMessage,
      );
    });
  }

  test('names an unknown customer code', async () => {
    await assert.rejects(
      sendInvitation({ customerCode: 'DL-0' }),
      /No account has customer_code 'DL-0'/,
    );
  });
});

describe('change_login_email', () => {
  test('invites the new address to the same account', async () => {
    const account = await createAccount(context.pool);

    const email = await changeLoginEmail(account);

    const client = await signInFromInvitation(email);
    assertFields(await client.getData('/me'), { id: account.id, email });
  });

  test('signs the phones of the old login out', async () => {
    const client = await createSignedInClient(context);

    await changeLoginEmail(client.account);

    assertApiError(await client.get('/me'), 401, 'unauthorized');
  });

  test('invalidates the old password', async () => {
    const account = await createAccount(context.pool);

    const email = await changeLoginEmail(account);

    const response = await context.client.post('/auth/login', {
      email,
      password: account.password,
    });
    assertApiError(response, 401, 'invalid_credentials');
  });

  test('invalidates the link that went to the old address', async () => {
    const account = await callCreateAccount();
    const [mail] = await sendDueMail(context, account.email);

    await changeLoginEmail(account);

    assert.equal((await acceptInvitation(context.client, mail, PASSWORD)).status, 400);
  });

  test('does not invite an inactive account', async () => {
    const email = await changeLoginEmail(await createAccount(context.pool, { active: false }));

    assert.deepEqual(await sendDueMail(context, email), []);
  });

  test('refuses the e-mail of another login', async () => {
    const [first, second] = [await callCreateAccount(), await callCreateAccount()];

    await assert.rejects(changeLoginEmail(first, second.email), /email must be unique/);
  });
});

test('deactivation refuses the next request', async () => {
  const client = await createSignedInClient(context);

  await context.operator.runSql('UPDATE accounts SET active = false WHERE id = $1', [
    client.account.id,
  ]);

  assertApiError(await client.get('/me'), 403, 'not_activated');
});
