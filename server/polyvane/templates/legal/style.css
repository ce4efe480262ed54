body {
  max-width: 680px;
  margin: auto;
  padding: 20px 16px;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 24px;
  color: var(--text-primary);
  font-size: 1.125rem;
  font-weight: 800;
}

.logo {
  width: 36px;
}

.subtitle {
  margin-bottom: 20px;
}

section {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

section:first-of-type {
  border-left: 3px solid var(--accent);
}

section > * + *,
li + li {
  margin-top: 8px;
}

h2 {
  color: var(--text-primary);
  font-size: 1rem;
}

ul,
ol {
  padding-left: 20px;
}

::marker {
  color: var(--text-muted);
}

footer {
  margin-top: 16px;
  font-size: 0.8125rem;
}
