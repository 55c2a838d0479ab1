import { SOUND } from '../fakes/server';
import { server } from '../support/launch';

/** The next file's first half arrives, and then `rest` decides what happens. */
export function afterHalfTheFile(rest) {
  const whole = server.routes['GET /file'];
  async function* halfThenRest(signal) {
    server.routes['GET /file'] = whole;
    yield SOUND[0];
    await rest(signal);
  }
  server.routes['GET /file'] = ({ signal }) => ({ ok: true, status: 200, body: halfThenRest(signal) });
}
