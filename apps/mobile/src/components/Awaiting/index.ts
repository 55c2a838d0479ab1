export * from './Awaiting';
