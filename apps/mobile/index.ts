// First, because the modules below read the device's storage as they load, and that can fail.
import './src/services/crashReports/start';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from './App';
import { startApp } from './src/lifecycle';
import { reportError } from './src/services/crashReports';

preventAutoHideAsync().catch(reportError);
maybeCompleteAuthSession();
startApp();
registerRootComponent(App);
