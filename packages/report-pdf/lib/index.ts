export type { Logo, ReportContent } from './content';
export type { LoadPhoto, WantedEdge } from './photos/fit-photos';
export { renderReport } from './render-report';
export { renderSlips, type SlipsContent } from './render-slips';
