import type { StateStorage } from 'zustand/middleware';

export const deviceStorage: StateStorage = localStorage;
