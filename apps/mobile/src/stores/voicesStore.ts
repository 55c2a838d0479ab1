import type { Voice } from '@earmark/contract';
import { create } from 'zustand';
import { api } from '../api';
import { accountCleared } from './events';
import { setAccount } from './sessionStore';

/** The voices of all languages. */
export const useVoicesStore = create<{ voices: Voice[] }>(() => ({ voices: [] }));

accountCleared.listen(() => useVoicesStore.setState({ voices: [] }));

export async function loadVoices(): Promise<void> {
  useVoicesStore.setState({ voices: await api.listVoices() });
}

/** Makes a voice its language's default. Its gender carries to the languages with no choice yet. */
export async function chooseDefaultVoice({ id }: Voice): Promise<void> {
  setAccount(await api.chooseVoice(id));
  await loadVoices();
}
