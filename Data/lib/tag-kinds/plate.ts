import { i18n } from '../language/i18n';
import { charactersOf, toEnteredLine } from '../text';
import { type KindRules, PLAIN, presentAsCode } from './kind';

/** Enough for a wagon's whole marking: 33 RIV 80 D-DBSCH 4552 123-4. */
const MOST_CHARACTERS = 30;

/** Plates part their groups in many ways: B-AB 1234, 51R-123.45, 京A·12345, 12/34567. */
const NOT_ON_A_PLATE = /[^\p{L}\p{M}\p{N} ./·・•-]/u;

/** The registration of a trailer, truck, wagon or swap body. No country's pattern is asked for. */
export const plate: KindRules = {
  ...PLAIN,
  // Its gaps stay, since they can tell two plates apart: B-AB 12 is not BA-B 12.
  normalise: text =>
    toEnteredLine(
      text
        .replace(/\p{Cf}/gu, '')
        .normalize('NFKC')
        .toUpperCase(),
    )
      .replace(/[\p{Pd}\u2212]/gu, '-')
      .replace(/\s+/g, ' ')
      .normalize(),
  error(value) {
    const [stray] = NOT_ON_A_PLATE.exec(value) ?? [];
    if (stray)
      return i18n.t('A plate cannot hold “{character}”', { character: stray });
    if (charactersOf(value).length > MOST_CHARACTERS)
      return i18n.t('A plate may have at most {most} characters', {
        most: MOST_CHARACTERS,
      });
    return /[\p{L}\p{N}].*[\p{L}\p{N}]/u.test(value)
      ? null
      : i18n.t('A plate needs at least 2 letters or digits');
  },
  present: presentAsCode,
};
