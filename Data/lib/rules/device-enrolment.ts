/** For how long a shared device's code can be scanned. */
export const ENROLMENT_MINUTES = 15;

/** The website's address that a code leads to, so that any camera app can open it too. */
const ENROL_PATH = '/enrol';

export interface Enrolment {
  serverUrl: string;
  code: string;
}

export function enrolmentUrl({ serverUrl, code }: Enrolment): string {
  return `${serverUrl}${ENROL_PATH}?code=${code}`;
}

/** Undefined for any other text, such as a carton's label. */
export function readEnrolment(text: string): Enrolment | undefined {
  const pattern = `(https?://[^\\s/\\\\?#@]+)${ENROL_PATH}\\?code=(\\w+)`;
  const [, serverUrl, code] = new RegExp(pattern, 'i').exec(text) ?? [];
  return serverUrl && code
    ? { serverUrl: serverUrl.toLowerCase(), code }
    : undefined;
}
