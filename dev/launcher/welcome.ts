import type { VoiceDetails } from '@earmark/contract';
import type { Settings } from '../../apps/server/src/platform/settings';
import { samples } from '../samples/samples';
import { appSettings } from './appSettings';
import type { LaunchOptions } from './options';

interface Launch {
  options: LaunchOptions;
  settings: Settings;
  voices: VoiceDetails[];
  accessCode?: string;
}

export function welcome(launch: Launch): string {
  const { options, settings } = launch;
  const paragraphs = [
    [`${options.apiOnly ? "Earmark's API" : 'Earmark'} is running at ${settings.PUBLIC_URL}`],
    aboutVoices(launch),
    [
      'Add any article, or one of these samples:',
      ...samples.map(({ name, label }) => `  ${label.padEnd(24)}http://127.0.0.1:${settings.PORT}/samples/${name}`),
    ],
    ...(options.phone ? aboutPhones(launch) : []),
    ['Sign-in, checkout and mail are local stand-ins; mail is printed here. Ctrl-C stops everything.'],
  ];
  return paragraphs.map((lines) => `\n${lines.join('\n')}\n`).join('');
}

function aboutVoices({ voices, settings }: Launch): string[] {
  if (voices.every(({ engine }) => engine !== 'espeak')) {
    return [`English voices: ${voices.map(({ name, gender }) => `${name} (${gender})`).join(' and ')}`];
  }
  const cause =
    settings.MODEL_HUB_URL === 'off'
      ? 'MODEL_HUB_URL is off'
      : `A voice could not be fetched from ${settings.MODEL_HUB_URL}`;
  return [
    `${cause}, so eSpeak NG speaks instead. It sounds robotic.`,
    'For natural voices, start again with the model hub in reach, or set MODELS_DIR to a folder that holds them.',
  ];
}

function aboutPhones({ options, settings, accessCode }: Launch): string[][] {
  const values = appSettings({ apiUrl: settings.PUBLIC_URL, memoryBilling: options.memoryBilling });
  return [
    ['For a phone, put these lines in apps/mobile/.env.development.local (see docs/phone.md):'],
    Object.entries(values).map(([name, value]) => `${name}=${value}`),
    [`The sign-in page asks for this code: ${accessCode}`],
  ];
}
