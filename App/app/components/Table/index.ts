export { type Column, fittingColumns } from './columns';
export { Table } from './Table';
export { TickBox } from './TickBox';
