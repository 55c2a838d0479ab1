export * from './LicencesScreen';
