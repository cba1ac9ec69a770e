.gallery {
  --row: 9.5rem;
  --highest-row: 30rem;
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-lg) var(--space-md);
}

.gallery.dense {
  --row: 6.5rem;
  --highest-row: 15rem;
}

.gallery figure {
  min-width: 0;
}

.gallery figcaption {
  padding-top: var(--space-sm);
  font-size: 0.9375rem;
}

.gallery .citation {
  margin-right: var(--space-xs);
}

.gallery button {
  position: relative;
  display: block;
  overflow: clip;
  width: 100%;
  border-radius: var(--radius-md);
  background: var(--fill);
}

.gallery img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  color: transparent;
  object-fit: cover;
}

/* A browser draws this only for a picture that it lacks, over its own torn-page icon. */
:is(.gallery, .exceptions) img::before {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: var(--fill);
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
  content: var(--not-loaded) / '';
}

.gallery button:hover img {
  filter: brightness(0.92);
}

.flag {
  position: absolute;
  bottom: var(--space-sm);
  left: var(--space-sm);
  display: flex;
  max-width: calc(100% - 2 * var(--space-sm));
  gap: var(--space-xxs);
  padding: var(--space-xs) var(--space-md) var(--space-xs) var(--space-sm);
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
  .gallery {
    --row: 11.5rem;
    --highest-row: 21rem;
  }

  .gallery.dense {
    --row: 9rem;
    --highest-row: 13rem;
  }
}

@media (min-width: 64rem) {
  .gallery {
    --row: 15rem;
    --highest-row: 24rem;
  }
}
