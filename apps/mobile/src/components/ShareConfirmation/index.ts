export * from './ShareConfirmation';
