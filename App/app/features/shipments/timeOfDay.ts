const TYPED = /^(\d{1,2}?)[:.,h ]?(\d\d)? ?(?:([ap])m?)?$/;

/** Reads 9, 930, 9.30, 9：30 or 9:30 pm as HH:mm, since a number pad has no colon and a Chinese keyboard a wide one. Null if it is no time. */
export function readTimeOfDay(text: string): string | null {
  const [, hours, minutes = '00', half] =
    TYPED.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 23) || Number(minutes) > 59)
    return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
