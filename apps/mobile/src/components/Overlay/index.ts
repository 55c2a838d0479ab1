export * from './Overlay';
export { usePresence } from './usePresence';
