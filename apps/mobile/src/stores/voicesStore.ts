import type { Voice } from '@earmark/contract';
import { create } from 'zustand';

/** The voices of all languages. */
export const useVoicesStore = create<{ voices: Voice[] }>(() => ({ voices: [] }));
