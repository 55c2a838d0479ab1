export * from './address';
export * from './calls';
export * from './failures';
export { ANSWER_WITHIN_MS, connectApi } from './request';
