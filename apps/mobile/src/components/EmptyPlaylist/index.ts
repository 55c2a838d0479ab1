export * from './EmptyPlaylist';
