@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('Fraunces-SemiBold.ttf');
}

:root {
  --primary: #14365c;
  --danger: #b3261e;
  --text-muted: #5d626c;
  --border: #e3e3df;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 430px;
  margin: 0 auto;
  padding: 32px 16px;
  background: #f6f6f4;
  color: #17191e;
  font:
    0.9375rem/1.4 system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  margin-bottom: 24px;
  color: var(--primary);
  font:
    600 1.875rem/1.2 Fraunces,
    Georgia,
    serif;
}

header img {
  display: block;
  margin: 0 auto;
}

main {
  padding: 24px 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: #fff;
}

h1 {
  font:
    600 1.375rem/1.27 Fraunces,
    Georgia,
    serif;
}

p {
  margin-top: 8px;
  color: var(--text-muted);
}

strong {
  color: #17191e;
  font-weight: 600;
}

form {
  margin-top: 24px;
  text-align: left;
}

label {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

button {
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.7;
}

button[type='submit'] {
  width: 100%;
  margin-top: 24px;
  border-radius: 14px;
  background: var(--primary);
  color: #fff;
  font-size: 1rem;
}

.field {
  display: flex;
  margin-top: 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.field:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field input {
  flex: 1;
  min-width: 0;
  padding-left: 16px;
  border: 0;
  outline: 0;
  background: none;
  /* iOS zooms in on a focused input with smaller text. */
  font-size: 1rem;
}

.field button {
  flex: none;
  background: none;
  color: var(--primary);
}

.hint {
  font-size: 0.8125rem;
}

.invalid .field {
  outline: 2px solid var(--danger);
  outline-offset: -1px;
}

.invalid .hint {
  color: var(--danger);
}

.icon {
  width: 56px;
  height: 56px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 50%;
  background: #fbf1dc;
  fill: none;
  stroke: #8a5a0b;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon.success {
  background: #e3f2ea;
  stroke: #1b6b45;
}
