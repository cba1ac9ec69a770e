* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background);
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
}

body {
  color: var(--text);
  font:
    1.0625rem / 1.3 'IBM Plex Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

#root {
  display: flex;
  flex-direction: column;
  max-width: 78rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding-inline: var(--space-lg);
}

h1,
h2,
h3,
strong {
  font-weight: 600;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.017em;
}

h2,
h3 {
  font-size: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

summary {
  padding-block: var(--space-md);
  color: var(--accent);
  cursor: pointer;
}

dl > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-xxs) var(--space-lg);
}

dl > div + div {
  border-top: 1px solid var(--separator);
}

dt {
  color: var(--muted);
  font-size: 0.9375rem;
}

.mono {
  font-family: 'IBM Plex Mono', monospace;
  font-weight: 500;
}

.grouped span + span {
  margin-left: 0.3em;
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
  line-height: 1.4;
}

.citation {
  color: var(--accent);
}

.value {
  display: grid;
  justify-items: start;
}

.result {
  display: flex;
  gap: var(--space-xs);
}

.muted {
  color: var(--muted);
}

.done {
  color: var(--done);
}

.waiting {
  color: var(--waiting);
}

.wrong {
  color: var(--wrong);
}

.glyph {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.card {
  overflow: clip;
  border-radius: var(--radius-lg);
  background: var(--card);
}

.part {
  margin-block: var(--space-md);
  font-size: 1.25rem;
}

.action {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 3.25rem;
  padding: var(--space-sm) var(--space-xl);
  border-radius: var(--radius-lg);
  background: var(--accent);
  color: var(--onAccent);
  font-weight: 600;
  text-decoration: none;
}

.action:hover {
  filter: brightness(1.1);
}

.action:active {
  filter: brightness(0.9);
}

.notice {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  max-width: 25rem;
  margin: auto;
  padding-block: var(--space-xxl);
  line-height: 1.45;
  text-align: center;
}

.notice h1 {
  font-size: 1.375rem;
}

.emblem {
  display: flex;
  margin-bottom: var(--space-sm);
  padding: var(--space-xl);
  border-radius: var(--radius-round);
  background: var(--accentSoft);
  color: var(--accent);
  font-size: 1.75rem;
}

.spinner {
  padding: var(--space-md);
  border: 3px solid var(--accentSoft);
  border-top-color: var(--accent);
  border-radius: var(--radius-round);
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.colophon {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding-block: var(--space-xxl);
}

.colophon img {
  width: 1.25rem;
  height: 1.25rem;
}

.ink.marker {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: auto;
  pointer-events: none;
}

.ink.ballpoint {
  display: block;
  width: 10rem;
  height: 5rem;
  margin-block: var(--space-xs);
  border-radius: var(--radius-md);
  background: var(--paper);
}
