export * from './RowFailure';
