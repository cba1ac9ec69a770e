import {
  groupContainerNumber,
  normaliseNumber,
  numberError,
  type NumberKind,
} from '../numbers';
import { type KindRules, PLAIN, presentAsCode } from './kind';

function shipmentNumber(kind: NumberKind): KindRules {
  return {
    ...PLAIN,
    normalise: text => normaliseNumber(kind, text),
    error: value => numberError(kind, value),
    present: presentAsCode,
  };
}

export const container: KindRules = {
  ...shipmentNumber('container'),
  present: ({ value }) => ({
    text: groupContainerNumber(value),
    monospaced: true,
    grouped: true,
  }),
};
export const booking = shipmentNumber('booking');
export const seal = shipmentNumber('seal');
