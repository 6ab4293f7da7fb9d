/* global document, window */
const passwordInput = document.querySelector('#password');
const visibilityButton = document.querySelector('#visibility');
const submitButton = document.querySelector('[type=submit]');

function setSubmitting(isSubmitting) {
  submitButton.disabled = isSubmitting;
  submitButton.textContent = isSubmitting ? 'Saving…' : 'Save password';
}

visibilityButton.hidden = false;
visibilityButton.addEventListener('click', () => {
  const isMasked = passwordInput.type === 'password';
  passwordInput.type = isMasked ? 'text' : 'password';
  visibilityButton.textContent = isMasked ? 'Hide' : 'Show';
});

// A second submission would find the token used and replace the success page with an error.
passwordInput.form.addEventListener('submit', () => setSubmitting(true));
// The back button can restore the page in its submitting state.
window.addEventListener('pageshow', () => setSubmitting(false));
