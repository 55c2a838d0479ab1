export { HoldUpNote } from './HoldUpNote';
