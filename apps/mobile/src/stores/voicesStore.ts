import type { RevoicingQuote, Voice } from '@earmark/contract';
import { create } from 'zustand';

/** The voices of all languages. */
export const useVoicesStore = create<{ voices: Voice[] }>(() => ({ voices: [] }));

/** The sheet stays with the article that it was opened for, also when the next one starts. */
export const useVoiceSheetStore = create(() => ({ articleId: '', open: false }));

export const openVoiceSheet = (articleId: string): void => useVoiceSheetStore.setState({ articleId, open: true });
export const closeVoiceSheet = (): void => useVoiceSheetStore.setState({ open: false });

export const noRevoicingOffer: { quote: RevoicingQuote | null; open: boolean } = { quote: null, open: false };

export const useRevoicingStore = create(() => noRevoicingOffer);
