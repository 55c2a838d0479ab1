export type { IconName } from './drawings';
export * from './Icon';
