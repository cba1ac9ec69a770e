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

.shipment,
.identity {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
}

.shipment {
  flex: 1;
  align-content: start;
}

.status {
  margin-top: var(--space-xs);
  font-size: 0.9375rem;
}

.filing {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xxs) var(--space-xl);
  margin-top: var(--space-sm);
}

.filing > div {
  justify-content: start;
  column-gap: var(--space-sm);
  border: 0;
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

.findings,
.answers {
  font-size: 0.9375rem;
}

:is(.findings, .answers) :focus-visible {
  border-radius: var(--radius-lg);
  outline-offset: -2px;
}

:is(.findings, .answers) button:hover {
  background: var(--hover);
}

:is(.findings, .answers) button:active {
  background: var(--pressed);
}

:is(.findings, .answers) summary {
  padding-inline: var(--space-lg);
}

.findings header {
  display: flex;
  gap: var(--space-md);
  padding: var(--space-lg);
  background: var(--waitingSoft);
}

.findings header.done {
  background: var(--doneSoft);
}

.findings header.wrong {
  background: var(--wrongSoft);
}

.findings h2,
.findings header .glyph {
  font-size: 1.25rem;
}

.findings header p {
  margin-top: var(--space-xs);
}

.findings .detail {
  color: var(--text);
}

/* Each tile draws the lines above it and to its left. The card clips those at its edge. */
.exceptions,
.answers {
  display: flex;
  flex-wrap: wrap;
}

.exceptions button,
.answers .step {
  min-width: 0;
  box-shadow:
    0 -1px var(--separator),
    -1px 0 var(--separator);
}

.exceptions button {
  display: flex;
  flex: 1 1 28rem;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
}

.exceptions img {
  position: relative;
  flex: none;
  width: 4rem;
  height: 4rem;
  border-radius: var(--radius-md);
  background: var(--field);
  object-fit: cover;
}

.exceptions .words {
  display: grid;
  gap: var(--space-xxs);
}

.answers .step {
  padding-block: var(--space-md) var(--space-sm);
}

.answers h3 {
  padding-inline: var(--space-lg);
}

.questions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  row-gap: var(--space-sm);
}

.answer {
  display: flex;
  flex-wrap: wrap;
  align-content: end;
  align-items: baseline;
  gap: 0 var(--space-md);
  width: 100%;
  min-height: 2.75rem;
  padding: var(--space-xs) var(--space-lg);
}

.answer .label {
  width: 100%;
}

/* So that a result's word, and not its icon, gives the line its baseline. */
.answer .result {
  align-items: baseline;
}

.answer .glyph {
  align-self: center;
}

@media (max-width: 22rem) {
  .numbers > div {
    display: grid;
  }
}

@media (min-width: 22.01rem) and (max-width: 43.99rem) {
  .numbers .value {
    justify-items: end;
  }
}

@media (max-width: 31.99rem) {
  .answer {
    justify-content: space-between;
  }
}

@media (min-width: 44rem) {
  .identity {
    grid-template-columns: minmax(0, 1fr) auto;
    row-gap: var(--space-md);
  }

  .report {
    min-width: 16rem;
  }

  .numbers {
    display: flex;
    grid-area: 2 / span 2;
  }

  .numbers > div {
    display: grid;
    flex: 1;
    align-content: start;
    border: 0;
  }
}
