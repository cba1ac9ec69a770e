.viewer {
  display: grid;
  grid-template: 1fr min(30%, 16rem) / minmax(0, 1fr);
  height: 100%;
  color: var(--text);
  color-scheme: dark;
}

.stage {
  --yarl__button_background_color: var(--photoScrim);
  --yarl__button_filter: none;
  --yarl__button_margin: var(--space-xs);
  --yarl__button_padding: var(--space-sm);
  --yarl__navigation_button_padding: var(--space-sm);
  --yarl__toolbar_padding: var(--space-xs);
  --yarl__icon_size: 1.75rem;
  position: relative;
}

.stage button {
  border-radius: var(--radius-round);
}

.stage button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.counter {
  position: absolute;
  top: var(--space-lg);
  left: var(--space-xs);
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-round);
  background: var(--photoScrim);
}

.not-loaded {
  color: var(--muted);
  line-height: 1.4;
  text-align: center;
}

.facts {
  overflow-y: auto;
  padding: var(--space-lg);
  outline-offset: -2px;
  background: var(--card);
  overscroll-behavior: contain;
}

.tags {
  margin-top: var(--space-sm);
  font-size: 0.9375rem;
}

.tags > div {
  padding-block: var(--space-sm);
}

.exception {
  margin-top: var(--space-md);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-md);
  background: var(--wrongSoft);
  color: var(--wrong);
  font-size: 0.9375rem;
}

@media (orientation: landscape) {
  .viewer {
    grid-template: minmax(0, 1fr) / 1fr min(35%, 22rem);
  }

  .facts .tags > div {
    flex-direction: column;
  }
}
