const escapeHtml = require('escape-html');

// Mail clients block remote images and drop SVG, so the logo's colours are drawn as table cells.
const LOGO_COLORS = ['#34486B', '#4F8A8B', '#A9C7BF', '#E9DFCB', '#DDA93F', '#C47A5A', '#9C4A45'];

const WORDINGS = {
  reset: {
    subject: 'Reset your Tintwell password',
    heading: 'Reset your password',
    introduction: 'We received a request to reset the password for',
    action: 'Choose a new password',
    closing: "If you didn't ask for this, ignore this e-mail. Your password stays the same.",
  },
  invitation: {
    subject: 'Your Tintwell trade account is ready',
    heading: 'Your trade account is ready',
    introduction: 'Choose a password, then sign in to the Tintwell app as',
    action: 'Choose your password',
    closing: 'If the link has expired, tap "Forgot password" in the app to get a new one.',
  },
};

function renderHtml({ subject, heading, introduction, action, url, notes }) {
  const colorCells = LOGO_COLORS.map((color) => `<td height="8" bgcolor="${color}"></td>`);
  const noteParagraphs = notes.map(
    (note) => `<p style="margin:12px 0 0;font-size:13px;color:#5D626C">${escapeHtml(note)}</p>`,
  );
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${subject}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F6F6F4">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:480px;table-layout:fixed;overflow:hidden;border:1px solid #E3E3DF;border-radius:18px;background:#FFFFFF">
    <tr>${colorCells.join('')}</tr>
    <tr>
      <td colspan="${LOGO_COLORS.length}"
        style="padding:24px;font:15px/1.4 -apple-system,Roboto,Arial,sans-serif;color:#17191E;overflow-wrap:anywhere">
        <p style="margin:0;font:600 20px Georgia,serif;color:#14365C">Tintwell</p>
        <h1 style="margin:24px 0 8px;font:600 26px/1.2 Georgia,serif">${heading}</h1>
        <p style="margin:0 0 24px">${escapeHtml(introduction)}</p>
        <a href="${escapeHtml(url)}"
          style="display:block;margin-bottom:24px;padding:15px;border-radius:14px;background:#14365C;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${action}</a>
        ${noteParagraphs.join('')}
      </td>
    </tr>
  </table>
</body>
</html>`;
}

/** Returns `{ to, subject, text, html }` for a `kind` of "reset" or "invitation". */
function renderPasswordMail({ kind, email, url, lifetime }) {
  const { subject, heading, action, closing } = WORDINGS[kind];
  const introduction = `${WORDINGS[kind].introduction} ${email}.`;
  const notes = [`The link works once and expires in ${lifetime}.`, closing];
  return {
    to: email,
    subject,
    text: [heading, introduction, `${action}:\n${url}`, ...notes, 'Tintwell'].join('\n\n'),
    html: renderHtml({ subject, heading, introduction, action, url, notes }),
  };
}

module.exports = { renderPasswordMail };
