body {
  display: flex;
  flex-direction: column;
  max-width: 420px;
  min-height: 100dvh;
  margin: auto;
  /* The form sits high, so that the keyboard covers neither the field nor its button. */
  padding: clamp(16px, 20vh - 100px, 72px) 16px 12px;
  text-align: center;
}

main {
  flex: 1;
}

.logo {
  display: block;
  width: clamp(48px, 9vh, 72px);
  margin: 0 auto 16px;
}

.subtitle {
  text-wrap: balance;
}

.subtitle strong {
  display: block;
}

.fields {
  display: grid;
  gap: 12px;
  margin: 24px 0 8px;
  text-align: left;
}

label {
  margin-bottom: -6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
.button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 14px;
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
}

input {
  border: 1px solid var(--field-border);
  background: var(--surface);
  color: var(--text-primary);
  caret-color: var(--accent);
}

input::placeholder {
  color: var(--text-muted);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid="true"] {
  border-color: var(--negative);
  outline-color: var(--negative);
}

.code {
  min-height: 64px;
  font-size: 1.8125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: 0.35em;
  text-align: center;
  text-indent: 0.35em;
}

.button {
  border: 0;
  background: var(--accent);
  color: var(--text-inverse);
  font-weight: 700;
  cursor: pointer;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 10px 12px;
  border-radius: 10px;
  background: color-mix(in srgb, currentcolor 12%, transparent);
  font-size: 0.875rem;
  font-weight: 500;
}

.notice svg {
  flex: none;
  width: 1.25em;
  height: 1.5em;
}

.negative {
  color: var(--negative);
}

.warning {
  color: var(--warning);
}

.positive {
  color: var(--positive);
}

.hint {
  padding: 4px 16px 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-wrap: balance;
}

footer {
  padding-top: 24px;
  font-size: 0.8125rem;
}
