// First, because the modules below read the device's storage as they load, and that can fail.
import './src/services/crashReports/start';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from './App';
import { reportError } from './src/services/crashReports';
import { sweepDownloadFolder } from './src/services/downloads';
import { resumeInterruptedSaves } from './src/services/saving';

preventAutoHideAsync().catch(reportError);
maybeCompleteAuthSession();
resumeInterruptedSaves();
void sweepDownloadFolder();
registerRootComponent(App);
