export * from './ThemedInput';
