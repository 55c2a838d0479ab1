export * from './PlaylistScreen';
