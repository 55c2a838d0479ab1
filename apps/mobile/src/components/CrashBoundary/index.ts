export * from './CrashBoundary';
