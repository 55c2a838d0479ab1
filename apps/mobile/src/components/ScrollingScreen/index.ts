export * from './ScrollingScreen';
