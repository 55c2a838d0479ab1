export * from './AdSlot';
