import { startCrashReports } from './crashlytics';

startCrashReports();
