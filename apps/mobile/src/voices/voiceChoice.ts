import type { Gender, Voice } from '@earmark/contract';
import { api, reportUnexpected } from '../api';
import { setAccount, useVoicesStore } from '../stores';
import { offerRevoicing } from './revoicing';

export async function loadVoices(): Promise<void> {
  useVoicesStore.setState({ voices: await api.listVoices() });
}

const defaultVoices = (): Voice[] => useVoicesStore.getState().voices.filter(({ chosen }) => chosen);

/** After the listener may have changed a default: learns which, and offers it to the articles that are waiting. */
export async function followDefaults(): Promise<void> {
  const before = defaultVoices().map(({ id }) => id);
  await loadVoices();
  const changed = defaultVoices().filter(({ id }) => !before.includes(id));
  if (changed.length > 0) await offerRevoicing(changed.map(({ language }) => language)).catch(reportUnexpected);
}

export async function chooseDefaultVoice(voiceId: string): Promise<void> {
  setAccount(await api.chooseVoice(voiceId));
  await followDefaults();
}

/** It holds for the languages whose voice the listener has not chosen. */
export async function preferGender(voiceGender: Gender): Promise<void> {
  setAccount(await api.savePreferences({ voiceGender }));
  await followDefaults();
}
