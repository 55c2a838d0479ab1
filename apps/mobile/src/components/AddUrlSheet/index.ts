export * from './AddUrlSheet';
