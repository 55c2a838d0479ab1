#!/usr/bin/env node
import { parseSpeechSettings, SetupError } from './platform/settings';
import { terminalLog } from './speech/models/installVoices';
import { manageVoices } from './speech/models/manageVoices';
import { VoiceLibrary } from './speech/models/voiceLibrary';

try {
  const library = new VoiceLibrary(parseSpeechSettings(process.env), terminalLog);
  console.log(await manageVoices(library, process.argv.slice(2)));
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
