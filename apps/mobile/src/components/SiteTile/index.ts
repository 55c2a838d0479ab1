export * from './SiteTile';
