const nodemailer = require('nodemailer');

// nodemailer's defaults would hold a job for up to 10 minutes.
const TIMEOUTS = {
  dnsTimeout: 5000,
  connectionTimeout: 10000,
  greetingTimeout: 15000,
  socketTimeout: 20000,
};

/** `sendMail` rejects with `isPermanent` set if another attempt cannot succeed. */
function createSmtpClient({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS });
  return {
    async sendMail({ to, subject, text, html }) {
      try {
        // A string would be parsed as a list of addresses.
        await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text, html });
      } catch (error) {
        // Other errors, such as a wrong password, stop once the mail server's set-up is corrected.
        error.isPermanent = error.command === 'RCPT TO' && error.responseCode >= 500;
        throw error;
      }
    },
  };
}

module.exports = { createSmtpClient };
