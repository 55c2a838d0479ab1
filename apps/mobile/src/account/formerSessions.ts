import { api, isRefusal } from '../api';
import { readVault, writeVault } from '../services/tokenVault';

const RETRY_MS = 5000;

const unended = new Set<string>();
const storeUnended = (): void => writeVault('formerTokens', [...unended].join(' '));

async function tellServer(token: string): Promise<void> {
  const ended = await api.endSession(token).then(
    () => true,
    (error: unknown) => isRefusal(error, 'UNAUTHORIZED', 'ACCOUNT_DELETED'),
  );
  if (!ended) return void setTimeout(() => void tellServer(token), RETRY_MS);
  unended.delete(token);
  storeUnended();
}

/** Ends a session that the app has left: now, or else with the next connection. */
export function endFormerSession(token: string): Promise<void> {
  unended.add(token);
  storeUnended();
  return tellServer(token);
}

/** For the app's start. */
export function resumeEndingSessions(): void {
  for (const token of readVault('formerTokens')?.split(' ') ?? []) void endFormerSession(token);
}
