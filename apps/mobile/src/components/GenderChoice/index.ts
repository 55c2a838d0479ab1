export { GenderChoice } from './GenderChoice';
