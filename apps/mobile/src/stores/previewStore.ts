import { create } from 'zustand';

const silent = { voiceId: null, started: false };

export const usePreviewStore = create<{ voiceId: string | null; started: boolean }>(() => silent);
