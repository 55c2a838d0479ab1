export * from './QueuedSaveRow';
