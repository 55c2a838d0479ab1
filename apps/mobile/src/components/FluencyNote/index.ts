export { FluencyNote } from './FluencyNote';
