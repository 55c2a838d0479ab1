export * from './TitleBlock';
