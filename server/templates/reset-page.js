const escapeHtml = require('escape-html');
const { MIN_PASSWORD_LENGTH } = require('../utils/passwords');

const CHECK_ICON = `<svg class="icon success" viewBox="0 0 24 24" aria-hidden="true">
  <path d="M5 12.5l4.5 4.5L19 7.5"/></svg>`;
const CLOCK_ICON = `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="9.5"/><path d="M12 7v5l3.5 2"/></svg>`;

// URLs are relative to /auth/reset, so the page also works when PUBLIC_URL has a path.
function renderPage({ icon = '', title, content }) {
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${title} · Tintwell</title>
  <link rel="icon" href="assets/logo.svg">
  <link rel="stylesheet" href="assets/reset-page.css">
</head>
<body>
  <header><img src="assets/logo.svg" alt="" width="140" height="91">Tintwell</header>
  <main>${icon}<h1>${title}</h1>${content}</main>
</body>
</html>`;
}

function renderFormPage({ token, email, errorMessage }) {
  const hint = errorMessage
    ? `<p id="hint" class="hint" role="alert">${escapeHtml(errorMessage)}</p>`
    : `<p id="hint" class="hint">At least ${MIN_PASSWORD_LENGTH} characters.</p>`;
  return renderPage({
    title: 'Choose a password',
    content: `
      <p>${escapeHtml(email)}</p>
      <form method="post" action="reset" class="${errorMessage ? 'invalid' : ''}">
        <input type="hidden" name="token" value="${escapeHtml(token)}">
        <input hidden autocomplete="username" value="${escapeHtml(email)}">
        <label for="password">New password</label>
        <div class="field">
          <input id="password" name="password" type="password" autocomplete="new-password"
            autocapitalize="none" autocorrect="off" spellcheck="false" enterkeyhint="done" autofocus
            aria-describedby="hint" aria-invalid="${Boolean(errorMessage)}">
          <button id="visibility" type="button" aria-controls="password" hidden>Show</button>
        </div>
        ${hint}
        <button type="submit">Save password</button>
      </form>
      <script src="assets/reset-page.js"></script>`,
  });
}

function renderSuccessPage({ email }) {
  return renderPage({
    icon: CHECK_ICON,
    title: 'Password saved',
    content: `
      <p>Open the Tintwell app and sign in as <strong>${escapeHtml(email)}</strong>.</p>
      <p>Any phone that was signed in has been signed out.</p>`,
  });
}

function renderExpiredPage() {
  return renderPage({
    icon: CLOCK_ICON,
    title: 'This link no longer works',
    content: `
      <p>It has expired or was already used.</p>
      <p>For a new one, open the Tintwell app and tap <strong>Forgot&nbsp;password</strong>.</p>`,
  });
}

function renderUnavailablePage() {
  return renderPage({
    icon: CLOCK_ICON,
    title: 'Tintwell is busy just now',
    content: '<p>Please open the link in your e-mail again in a moment.</p>',
  });
}

module.exports = { renderFormPage, renderSuccessPage, renderExpiredPage, renderUnavailablePage };
