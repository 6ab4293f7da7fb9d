const assert = require('node:assert/strict');
const net = require('node:net');
const { describe, test } = require('node:test');
const { createSmtpClient } = require('../../clients/smtp');
const { hashText } = require('../../utils/tokens');
const { createAccount } = require('../support/factories');
const {
  enqueueJob,
  listFailedNotifications,
  listJobs,
  makeJobsDue,
  runDueJobs,
  setUpJobContext,
} = require('../support/job-context');
const { listenOnLoopback } = require('../support/loopback-server');
const { startSmtpInbox, throwSmtpError } = require('../support/smtp-inbox');

const context = setUpJobContext();

async function enqueueMail({ kind = 'reset', ...accountFields } = {}) {
  const account = await createAccount(context.pool, accountFields);
  await enqueueJob(context.pool, 'send_password_mail', { userId: account.authUid, kind });
  return account;
}

function runMailJobs(smtpUrl) {
  return runDueJobs(context, { mailClient: createSmtpClient({ ...context.config, smtpUrl }) });
}

/** Runs the due jobs against a new SMTP server and returns the messages that it accepted. */
async function receiveDueMail(t, hooks) {
  const inbox = await startSmtpInbox(t, hooks);
  await runMailJobs(inbox.url);
  return inbox.messages;
}

function getToken(message) {
  return message.text.match(/token=(\S+)/)[1];
}

async function getStoredToken(account) {
  const { rows } = await context.pool.query(
    `SELECT token_hash AS hash, (expires_at - created_at)::text AS lifetime
     FROM password_reset_tokens WHERE user_id = $1`,
    [account.authUid],
  );
  return rows[0];
}

describe('the password mail', () => {
  test('goes from MAIL_FROM to the login, not to the office contact', async (t) => {
    const account = await enqueueMail({ email: 'login@example.com' });
    await context.pool.query("UPDATE accounts SET email = 'office@example.com' WHERE id = $1", [
      account.id,
    ]);

    const [message] = await receiveDueMail(t);

    assert.deepEqual(message.from.value, [{ name: 'Tintwell', address: 'no-reply@example.com' }]);
    assert.equal(message.to.text, 'login@example.com');
  });

  test('has the same link under PUBLIC_URL in its text and its HTML', async (t) => {
    await enqueueMail();

    const [message] = await receiveDueMail(t);

    const link = `https://api.example.com/auth/reset?token=${getToken(message)}`;
    assert.ok(message.text.includes(`\n${link}\n`));
    assert.ok(message.html.includes(`href="${link}"`));
  });

  test('has a link that opens the password form', async (t) => {
    await enqueueMail();
    const [message] = await receiveDueMail(t);

    const response = await context.client.get(`/auth/reset?token=${getToken(message)}`);

    assert.match(response.text, /Choose a password/);
  });

  test('stores only the hash of its token', async (t) => {
    const account = await enqueueMail();

    const [message] = await receiveDueMail(t);

    assert.equal((await getStoredToken(account)).hash, hashText(getToken(message)));
  });

  for (const { kind, subject, lifetime } of [
    { kind: 'reset', subject: 'Reset your Tintwell password', lifetime: '01:00:00' },
    { kind: 'invitation', subject: 'Your Tintwell trade account is ready', lifetime: '7 days' },
  ]) {
    test(`of kind ${kind} has the subject "${subject}"`, async (t) => {
      await enqueueMail({ kind });

      const [message] = await receiveDueMail(t);

      assert.equal(message.subject, subject);
    });

    test(`of kind ${kind} is valid for ${lifetime}`, async (t) => {
      const account = await enqueueMail({ kind });

      await receiveDueMail(t);

      assert.equal((await getStoredToken(account)).lifetime, lifetime);
    });
  }

  test('shows an address with HTML characters as text', async (t) => {
    await enqueueMail({ email: "o'neil&sons@example.com" });

    const [message] = await receiveDueMail(t);

    assert.ok(message.html.includes('o&#39;neil&amp;sons@example.com'));
  });

  test('is dropped when the login was erased meanwhile', async (t) => {
    const account = await enqueueMail();
    await context.pool.query('DELETE FROM users WHERE id = $1', [account.authUid]);

    const messages = await receiveDueMail(t);

    assert.deepEqual(messages, []);
    assert.deepEqual(await listJobs(context.pool), []);
  });
});

describe('a failing mail server', () => {
  for (const [title, hooks] of [
    ['defers the recipient', { onRecipient: () => throwSmtpError(451, 'Try later') }],
    ['refuses the sender', { onSender: () => throwSmtpError(530, 'Authentication required') }],
  ]) {
    test(`loses no mail when it ${title}`, async (t) => {
      await enqueueMail();
      await receiveDueMail(t, hooks);
      await makeJobsDue(context.pool);

      const messages = await receiveDueMail(t);

      assert.equal(messages.length, 1);
    });
  }

  test('loses no mail when it drops the connection', async (t) => {
    const { port } = await listenOnLoopback(
      t,
      net.createServer((socket) => socket.destroy()),
    );
    await enqueueMail();
    await runMailJobs(`smtp://127.0.0.1:${port}`);
    await makeJobsDue(context.pool);

    const messages = await receiveDueMail(t);

    assert.equal(messages.length, 1);
  });

  test('is reported at once when it does not know the recipient', async (t) => {
    const { customerCode } = await enqueueMail({ kind: 'invitation' });

    await receiveDueMail(t, { onRecipient: () => throwSmtpError(550, 'No such user') });

    const [{ reason, ...failure }] = await listFailedNotifications(context.pool);
    assert.match(reason, /550 No such user/);
    assert.deepEqual(failure, {
      customerCode,
      channel: 'mail',
      subject: 'Your Tintwell trade account is ready',
      attemptCount: 1,
    });
  });

  test('is reported after the 25th attempt', async (t) => {
    await enqueueMail();
    await makeJobsDue(context.pool, { attemptCount: 24 });

    await receiveDueMail(t, { onRecipient: () => throwSmtpError(451, 'Try later') });

    const [failure] = await listFailedNotifications(context.pool);
    assert.equal(failure.attemptCount, 25);
  });

  test('cannot put the token into the stored error', async (t) => {
    await enqueueMail();

    await receiveDueMail(t, {
      onMessage: (message) => throwSmtpError(554, `Blocked link ${getToken(message)}`),
    });

    const [job] = await listJobs(context.pool);
    assert.match(job.lastError, /Blocked link \[token\]$/);
  });
});
