import type { ReactElement } from 'react';

import { Icon, TONE_ICONS } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { type LogLine, useFormatTime } from '@app/data';
import { problemInWords } from '@app/utils/keptProblem';

import { EVENTS } from '../logWording';

export function LogRow({ line }: { line: LogLine }): ReactElement {
  const { what, reference, problem } = line.event;
  const { tone, describe } = EVENTS[what];
  const time = useFormatTime()(line.at, 'exactMoment');
  const place = reference ? `${time} · ${reference}` : time;
  return (
    <Row
      leading={<Icon name={TONE_ICONS[tone]} color={tone} />}
      label={describe(line.times)}
      detail={problem ? `${problemInWords(problem)}\n${place}` : place}
    />
  );
}
