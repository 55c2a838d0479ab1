import type { VaultEntry } from '../types/tokenVault';

export function readVault(entry: VaultEntry): string | null {
  return localStorage.getItem(`earmark.${entry}`);
}

export function writeVault(entry: VaultEntry, value: string | null): void {
  if (value) localStorage.setItem(`earmark.${entry}`, value);
  else localStorage.removeItem(`earmark.${entry}`);
}
