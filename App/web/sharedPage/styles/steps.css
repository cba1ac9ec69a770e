.step {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.step header {
  padding: var(--space-md) var(--space-lg);
}

.step .tags {
  margin-inline: var(--space-lg);
  padding-bottom: var(--space-xs);
  border-top: 1px solid var(--separator);
}

.tags {
  font-size: 0.9375rem;
}

.tags > div {
  padding-block: var(--space-sm);
}

.mosaic {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  align-content: start;
  gap: var(--space-xxs);
}

.mosaic button {
  position: relative;
  background: var(--fill);
}

.mosaic img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  color: transparent;
  object-fit: cover;
}

/* A browser draws this only for a picture that it lacks, over its own torn-page icon. */
:is(.mosaic, .findings) img::before {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: var(--fill);
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
  content: 'Not loaded' / '';
}

.mosaic button:hover img {
  filter: brightness(0.92);
}

/* Inside the tile and in two colours, so that it shows on any photo. */
.mosaic button:focus-visible::after {
  position: absolute;
  inset: 0;
  border: 3px solid var(--accent);
  box-shadow: inset 0 0 0 2px var(--onAccent);
  content: '';
}

.flag {
  position: absolute;
  bottom: var(--space-xs);
  left: var(--space-xs);
  display: flex;
  gap: var(--space-xxs);
  padding: var(--space-xxs) var(--space-sm) var(--space-xxs) var(--space-xs);
  border-radius: var(--radius-round);
  background: var(--wrongSoft);
  color: var(--wrong);
  font-size: 0.75rem;
  font-weight: 600;
}

.empty {
  padding: var(--space-xxxl) var(--space-xl);
  text-align: center;
}

@media (min-width: 44rem) {
  .step {
    grid-template: auto 1fr / minmax(0, 2fr) minmax(0, 3fr);
  }

  .step header {
    padding: var(--space-lg);
  }

  .step .tags > div {
    flex-direction: column;
  }

  .step dt {
    font-size: 0.8125rem;
  }

  .mosaic {
    grid-area: 1 / 2 / 3;
  }

  /* An upright photo would fill the window, beside an empty column. */
  .mosaic button:only-child {
    width: 100%;
    max-height: 22rem;
  }

  .mosaic button:only-child img {
    object-fit: contain;
  }
}
