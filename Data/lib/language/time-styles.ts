import { i18n, type Words } from './i18n';

/** Every way to write a time, as a dayjs pattern. Each language has its own order: Chinese writes YYYY年M月D日. */
export const TIME_STYLES = {
  moment: () =>
    i18n.t({
      id: 'D MMM YYYY, HH:mm [a dayjs pattern]',
      message: 'D MMM YYYY, HH:mm',
    }),
  shortMoment: () =>
    i18n.t({ id: 'D MMM, HH:mm [a dayjs pattern]', message: 'D MMM, HH:mm' }),
  tightMoment: () =>
    i18n.t({ id: 'D MMM HH:mm [a dayjs pattern]', message: 'D MMM HH:mm' }),
  exactMoment: () =>
    i18n.t({
      id: 'D MMM, HH:mm:ss [a dayjs pattern]',
      message: 'D MMM, HH:mm:ss',
    }),
  weekdayMoment: () =>
    i18n.t({
      id: 'ddd D MMM YYYY, HH:mm [a dayjs pattern]',
      message: 'ddd D MMM YYYY, HH:mm',
    }),
  shortWeekdayMoment: () =>
    i18n.t({
      id: 'ddd D MMM, HH:mm [a dayjs pattern]',
      message: 'ddd D MMM, HH:mm',
    }),
  day: () =>
    i18n.t({ id: 'D MMM YYYY [a dayjs pattern]', message: 'D MMM YYYY' }),
  shortDay: () => i18n.t({ id: 'D MMM [a dayjs pattern]', message: 'D MMM' }),
  longDay: () =>
    i18n.t({ id: 'D MMMM YYYY [a dayjs pattern]', message: 'D MMMM YYYY' }),
  weekday: () =>
    i18n.t({
      id: 'ddd D MMM YYYY [a dayjs pattern]',
      message: 'ddd D MMM YYYY',
    }),
  longWeekday: () =>
    i18n.t({
      id: 'ddd D MMMM YYYY [a dayjs pattern]',
      message: 'ddd D MMMM YYYY',
    }),
  month: () =>
    i18n.t({ id: 'MMMM YYYY [a dayjs pattern]', message: 'MMMM YYYY' }),
  clock: () => 'HH:mm',
  dayNumber: () => 'D',
  weekdayName: () => 'ddd',
  // For programs and file names.
  isoDay: () => 'YYYY-MM-DD',
  isoMonth: () => 'YYYY-MM',
  isoMoment: () => 'YYYY-MM-DDTHH:mm:ss',
  // eslint-disable-next-line lingui/no-unlocalized-strings -- the same in every language
  fileMoment: () => 'YYYY-MM-DD HH-mm',
} satisfies Record<string, Words>;

export type TimeStyle = keyof typeof TIME_STYLES;
