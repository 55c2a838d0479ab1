export * from './RowFrame';
