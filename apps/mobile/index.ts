import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from './App';
import { reportError, startCrashReports } from './src/services/crashReports';
import { sweepDownloadFolder } from './src/services/downloads';
import { resumeInterruptedSaves } from './src/services/saving';

startCrashReports();
preventAutoHideAsync().catch(reportError);
maybeCompleteAuthSession();
resumeInterruptedSaves();
void sweepDownloadFolder();
registerRootComponent(App);
