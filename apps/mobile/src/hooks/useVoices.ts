import type { Language, Voice } from '@earmark/contract';
import { useShallow } from 'zustand/react/shallow';
import { useVoicesStore } from '../stores';
import { loadVoices } from '../voices/voiceChoice';
import { useLoading, type Loading } from './useLoading';

/** A language's voices. They are loaded afresh, since padlocks follow the plan and preview addresses expire. */
export function useVoices(language: Language): { voices: Voice[]; loading: Loading } {
  const loading = useLoading(loadVoices);
  const voices = useVoicesStore(useShallow((store) => store.voices.filter((voice) => voice.language === language)));
  return { voices, loading };
}
