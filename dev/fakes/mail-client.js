/** Stands in for the SMTP client: keeps each mail in `sentMail` and logs its link. */
function createFakeMailClient({ logger }) {
  const sentMail = [];
  return {
    sentMail,
    async sendMail(mail) {
      sentMail.push(mail);
      logger.info(`Mail to ${mail.to}: ${mail.subject}\n${mail.text.match(/https?:\/\/\S+/)}`);
    },
  };
}

module.exports = { createFakeMailClient };
