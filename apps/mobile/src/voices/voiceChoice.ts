import type { Voice } from '@earmark/contract';
import { api } from '../api';
import { setAccount, useVoicesStore } from '../stores';

export async function loadVoices(): Promise<void> {
  useVoicesStore.setState({ voices: await api.listVoices() });
}

/** Makes a voice its language's default. Its gender carries to the languages with no choice yet. */
export async function chooseDefaultVoice({ id }: Voice): Promise<void> {
  setAccount(await api.chooseVoice(id));
  await loadVoices();
}
