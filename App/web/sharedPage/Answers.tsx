import { memo, type ReactElement } from 'react';

import {
  citePhotos,
  i18n,
  type Question,
  type StepSummary,
} from '@stowshot/data';

import { Abridged } from './Abridged';
import type { OpenFigure } from './figures';
import { Value } from './Value';

/** The width that a step asks for each of its questions. Steps share a row where they fit. */
const QUESTION_REM = 15;

function Answered({
  question: { kind, label, answers },
  onOpen,
}: {
  question: Question;
  onOpen: OpenFigure;
}): ReactElement {
  const name = <span className="caption label">{label}</span>;
  if (answers.length === 0)
    return (
      <p className="answer">
        {name} <span className="waiting">{i18n.t('Not answered')}</span>
      </p>
    );
  return (
    <Abridged>
      {answers.map((answer, index) => (
        <button
          key={answer.photoNumbers[0]}
          className="answer"
          onClick={() => onOpen(answer.photoNumbers[0] ?? 1)}
        >
          {index === 0 && name}
          <Value kind={kind} {...answer} />
          <span className="caption citation">
            {citePhotos(answer.photoNumbers)}
          </span>
        </button>
      ))}
    </Abridged>
  );
}

/** Every answer once, by step. Each opens the photo that carries it. */
export const Answers = memo(function Answers({
  steps,
  onOpen,
}: {
  steps: StepSummary[];
  onOpen: OpenFigure;
}): ReactElement | null {
  const asked = steps.filter(step => step.questions.length > 0);
  if (asked.length === 0) return null;
  return (
    <section>
      <h2 className="part">{i18n.t('Checklist')}</h2>
      <div className="card answers">
        {asked.map(({ id, name, questions }) => (
          <div
            key={id}
            className="step"
            style={{
              flex: `${questions.length} 1 ${questions.length * QUESTION_REM}rem`,
            }}
          >
            <h3>{name}</h3>
            <div className="questions">
              {questions.map(question => (
                <div key={question.tagItemId}>
                  <Answered question={question} onOpen={onOpen} />
                </div>
              ))}
            </div>
          </div>
        ))}
      </div>
    </section>
  );
});
