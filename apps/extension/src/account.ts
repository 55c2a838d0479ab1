import {
  codeRequestSchema,
  findWebAddress,
  readAnswer,
  Refusal,
  sessionSchema,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
} from '@earmark/contract';
import { callServer } from './api';
import { endFormerSessions } from './formerSessions';
import { awaitedCode, formerSessions, serverAddress, session } from './stored';

export async function chooseServer(typed: string): Promise<void> {
  const address = findWebAddress(typed);
  if (!address)
    throw new Refusal('INVALID_URL', { message: "Enter the server's address, such as earmark.example.com" });
  const { origin, pathname } = new URL(address);
  await serverAddress.setValue(origin + pathname.replace(/\/$/, ''));
}

export async function requestCode(typedEmail: string): Promise<void> {
  const request = codeRequestSchema.safeParse({ email: typedEmail }).data;
  if (!request) throw new Refusal('INVALID_REQUEST', { message: 'Enter an e-mail address, such as name@example.com' });
  await callServer('POST', '/auth/code', { body: request });
  await awaitedCode.setValue({ ...request, expiresAt: Date.now() + SIGN_IN_CODE_MINUTES * 60_000 });
}

/** The address whose code can still be entered. */
export async function emailAwaitingCode(): Promise<string | undefined> {
  const awaited = await awaitedCode.getValue();
  return awaited && awaited.expiresAt > Date.now() ? awaited.email : undefined;
}

export async function signIn(email: string, typedCode: string): Promise<void> {
  const code = typedCode.normalize('NFKC').replace(/\D/g, '');
  // A slip of the finger should not use up one of the five tries.
  if (code.length !== SIGN_IN_CODE_DIGITS) {
    throw new Refusal('WRONG_CODE', { message: `Enter the ${SIGN_IN_CODE_DIGITS} digits from the e-mail` });
  }
  const { content } = await callServer('POST', '/auth/code/verify', { body: { email, code } });
  await session.setValue({ token: readAnswer(sessionSchema, content).token, email });
  await awaitedCode.removeValue();
}

/** This browser is signed out at once, even when the server cannot be told yet. */
export async function signOut(): Promise<void> {
  const token = (await session.getValue())?.token;
  if (!token) return;
  const server = await serverAddress.getValue();
  await formerSessions.setValue([...(await formerSessions.getValue()), { server, token }]);
  await session.removeValue();
  void endFormerSessions();
}
