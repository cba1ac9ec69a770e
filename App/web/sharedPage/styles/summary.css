.sender {
  display: flex;
  flex-direction: row-reverse;
  align-items: center;
  gap: var(--space-lg);
  margin-bottom: var(--space-xl);
  padding-block: var(--space-lg);
  border-bottom: 1px solid var(--separator);
}

.sender p {
  display: grid;
  flex: 1;
}

.sender img {
  /* Fixed, so that the name does not wrap anew once the logo has loaded. */
  width: min(9.5rem, 40%);
  height: 3.25rem;
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-md);
  background: var(--paper);
  object-fit: contain;
}

.shipment {
  display: grid;
  flex: 1;
  align-content: start;
  align-items: start;
  gap: var(--space-xl);
}

.status {
  display: flex;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
  font-size: 0.9375rem;
}

.numbers {
  padding-left: var(--space-lg);
}

.numbers > div {
  padding: var(--space-md) var(--space-lg) var(--space-md) 0;
}

.report p {
  margin-top: var(--space-sm);
  text-align: center;
}

.findings h2 {
  display: flex;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  background: var(--wrongSoft);
  color: var(--wrong);
}

.findings button {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
}

.findings :is(button, summary) {
  padding: var(--space-md) var(--space-lg);
  font-size: 0.9375rem;
  outline-offset: -2px;
}

.findings :focus-visible {
  border-radius: var(--radius-lg);
}

.findings :is(button + button, details) {
  border-top: 1px solid var(--separator);
}

.findings button:hover {
  background: var(--hover);
}

.findings img {
  position: relative;
  flex: none;
  width: 3.25rem;
  height: 3.25rem;
  border-radius: var(--radius-md);
  background: var(--field);
  object-fit: cover;
}

.findings .words {
  display: grid;
  flex: 1;
  gap: var(--space-xxs);
}

.findings button .glyph {
  color: var(--border);
}

@media (max-width: 22rem) {
  .numbers > div {
    display: grid;
  }
}

@media (min-width: 44rem) and (max-width: 63.99rem) {
  .summary {
    display: grid;
    grid-template-columns: 1fr auto;
  }

  .numbers {
    display: flex;
    grid-area: 2 / span 2;
  }

  .numbers > div {
    display: grid;
    flex: 1;
    border: 0;
  }
}

@media (min-width: 64rem) {
  .sender {
    margin-bottom: var(--space-xxl);
  }

  .shipment {
    grid-template-columns: 21.5rem 1fr;
    gap: var(--space-xxl);
  }

  .summary {
    position: sticky;
    top: var(--space-xl);
  }
}
