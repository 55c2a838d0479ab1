export * from './address';
export * from './calls';
export * from './failures';
