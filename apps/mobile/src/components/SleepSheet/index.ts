export { SleepSheet } from './SleepSheet';
