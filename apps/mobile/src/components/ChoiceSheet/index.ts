export * from './ChoiceSheet';
