export { type Column, fittingColumns } from './columns';
export { Table } from './Table';
