const { runDueJobs } = require('./job-context');

/** Runs the due jobs and returns the mail that they send to `email`. */
async function sendDueMail(context, email) {
  const mails = [];
  await runDueJobs(context, { mailClient: { sendMail: async (mail) => mails.push(mail) } });
  return mails.filter((mail) => mail.to === email);
}

/** Submits the form behind the link in `mail`. */
function acceptInvitation(client, mail, password) {
  const [, token] = mail.text.match(/token=(\S+)/);
  return client.post('/auth/reset', String(new URLSearchParams({ token, password })));
}

module.exports = { sendDueMail, acceptInvitation };
