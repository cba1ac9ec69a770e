import { mdiAlertCircle, mdiCheckCircle, mdiInformation } from '@mdi/js';
import type { ReactElement } from 'react';

import { citePhotos, i18n, type Summary, type Verdict } from '@stowshot/data';

import { Abridged } from './Abridged';
import type { Figure, OpenFigure } from './figures';
import { Glyph } from './Glyph';

const ICONS: Record<Verdict['tone'], string> = {
  done: mdiCheckCircle,
  waiting: mdiInformation,
  wrong: mdiAlertCircle,
};

interface FindingsProps {
  summary: Summary;
  figures: Figure[];
  onOpen: OpenFigure;
}

/** The verdict and the exceptions, which is what most visitors have come for. */
export function Findings({
  summary: { verdict, exceptions },
  figures,
  onOpen,
}: FindingsProps): ReactElement {
  return (
    <section className="card findings">
      <header className={verdict.tone}>
        <Glyph path={ICONS[verdict.tone]} />
        <div>
          <h2>{verdict.headline}</h2>
          <p className="detail">{verdict.detail}</p>
          {verdict.reservations.map((words, index) => (
            <p key={index} className="waiting">
              {words}
            </p>
          ))}
        </div>
      </header>
      <Abridged className="exceptions">
        {exceptions.map(({ title, detail, stepName, photoNumbers }, index) => {
          const [first = 1] = photoNumbers;
          return (
            <button key={index} onClick={() => onOpen(first)}>
              <img loading="lazy" src={figures[first - 1]?.thumbUrl} alt="" />
              <span className="words">
                <span>
                  <strong className="wrong">
                    {detail
                      ? i18n.t(
                          {
                            id: '{label}: [before what it names]',
                            message: '{label}:',
                          },
                          { label: title },
                        )
                      : title}
                  </strong>{' '}
                  <bdi>{detail}</bdi>
                </span>
                <span className="caption citation">
                  {citePhotos(photoNumbers)} · {stepName}
                </span>
              </span>
            </button>
          );
        })}
      </Abridged>
    </section>
  );
}
