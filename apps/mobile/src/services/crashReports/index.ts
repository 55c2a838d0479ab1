export { reportError } from './crashlytics';
