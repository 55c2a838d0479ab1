import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../types/routes';

/** On a phone, links belong to sign-in, checkout and the share extension, and never name a screen. */
export const linking: LinkingOptions<Routes> = { enabled: false, prefixes: [] };
