export type { Logo, ReportContent } from './content';
export type { LoadPhoto } from './photos/fit-photos';
export { renderReport } from './render-report';
