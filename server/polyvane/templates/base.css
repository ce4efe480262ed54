:root {
  color-scheme: dark;
  --background: #0b1220;
  --surface: #111a2c;
  --border: #243149;
  --field-border: #64748b;
  --text-primary: #f8fafc;
  --text-secondary: #cbd5e1;
  --text-muted: #94a3b8;
  --text-inverse: #06101c;
  --accent: #38bdf8;
  --warning: #fbbf24;
  --positive: #34d399;
  --negative: #f87171;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-secondary);
  font: 0.9375rem / 1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

h1 {
  color: var(--text-primary);
  font-size: 1.8125rem;
  font-weight: 800;
  letter-spacing: -0.025em;
  line-height: 1.2;
}

strong {
  color: var(--text-primary);
  font-weight: 600;
}

a {
  color: var(--accent);
}

:is(a, button):active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.subtitle {
  margin-top: 8px;
  color: var(--text-muted);
}

.link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 8px;
}
