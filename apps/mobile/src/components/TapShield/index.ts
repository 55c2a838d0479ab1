export * from './TapShield';
