export { reportError, startCrashReports } from './crashlytics';
