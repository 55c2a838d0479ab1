export * from './RowSummary';
