import { fluencyOf, fluencySchema, languageNames, languages, toLanguage, type VoiceDetails } from '@earmark/contract';
import { SetupError } from '../../platform/settings';
import { installVoices } from './installVoices';
import type { VoiceLibrary } from './voiceLibrary';

const usage = `Usage: npm run voices -- [list | install] [which ...]
  which: a language (de or German), a voice's id, "standard" or "all"`;

function isMeant(voice: VoiceDetails, word: string): boolean {
  const names = ['all', voice.id, languageNames[voice.language], ...(voice.premium ? [] : ['standard'])];
  if (names.some((name) => name.toLowerCase() === word)) return true;
  return /^[a-z]{2}([-_][a-z]+)?$/.test(word) && toLanguage(word) === voice.language;
}

function select(voices: VoiceDetails[], words: string[]): VoiceDetails[] {
  const unknown = words.find((word) => !voices.some((voice) => isMeant(voice, word)));
  if (unknown) throw new SetupError(`"${unknown}" is not a language or a voice that this server can get.\n${usage}`);
  return voices
    .filter((voice) => words.some((word) => isMeant(voice, word)))
    .sort((a, b) => languages.indexOf(a.language) - languages.indexOf(b.language));
}

function describe(library: VoiceLibrary, voices: VoiceDetails[]): string {
  const rows = voices.map(({ language, id, name, gender, premium, licence }) => [
    languageNames[language],
    id,
    name,
    gender,
    premium ? 'premium' : 'standard',
    library.isInstalled(id) ? 'installed' : 'on the hub',
    licence,
  ]);
  const width = (column: number): number => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const lines = rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(width(column)))
      .join('  ')
      .trimEnd(),
  );
  const counts = fluencySchema.options.map(
    (fluency) => `${voices.filter(({ id }) => fluencyOf(id) === fluency).length} ${fluency}`,
  );
  return [...lines, '', `Voices: ${counts.join(', ')}`].join('\n');
}

/** Carries out the voices command and returns what to print. */
export async function manageVoices(library: VoiceLibrary, commandLine: string[]): Promise<string> {
  const words: string[] =
    commandLine
      .join(' ')
      .toLowerCase()
      .match(/[^\s,]+/g) ?? [];
  if (words.some((word) => ['help', '--help', '-h'].includes(word))) return usage;
  const action = words[0] === 'install' || words[0] === 'list' ? words.shift() : 'list';
  if (action === 'install' && words.length === 0) throw new SetupError(`Say which voices to install.\n${usage}`);

  await library.consultHub();
  const voices = select(library.list(), words.length > 0 ? words : ['all']);
  const failed = action === 'install' ? await installVoices(library, voices) : [];
  if (failed.length > 0) throw new SetupError(`Could not install ${failed.map((voice) => voice.id).join(', ')}`);
  return describe(library, voices);
}
