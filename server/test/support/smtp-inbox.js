const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

/**
 * Starts a loopback SMTP server for the length of test `t`. Each hook may delay its answer, or
 * throw an error with a `responseCode` to refuse.
 */
async function startSmtpInbox(t, { onSender, onRecipient, onMessage } = {}) {
  const messages = [];
  const createHandler = (handleInput) => async (input, session, callback) => {
    try {
      await handleInput?.(input);
      callback();
    } catch (error) {
      callback(error);
    }
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: createHandler(onSender),
    onRcptTo: createHandler(onRecipient),
    onData: createHandler(async (stream) => {
      const message = await simpleParser(stream);
      await onMessage?.(message);
      messages.push(message);
    }),
  });
  // A killed server process resets its connection.
  server.on('error', (error) => t.diagnostic(`SMTP inbox: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => server.close());
  return { url: `smtp://127.0.0.1:${listener.address().port}`, messages };
}

function throwSmtpError(responseCode, message) {
  throw Object.assign(new Error(message), { responseCode });
}

module.exports = { startSmtpInbox, throwSmtpError };
