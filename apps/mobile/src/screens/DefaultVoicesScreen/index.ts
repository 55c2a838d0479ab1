export * from './DefaultVoicesScreen';
