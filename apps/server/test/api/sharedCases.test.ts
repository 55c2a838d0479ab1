import { beforeEach, describe, expect, it } from 'vitest';
import { defineApiCases } from '../../../../test/support/apiCases';
import { startTestServer } from '../support/testServer';

const { origin, site, listener } = await startTestServer();

describe('the real server', () => {
  defineApiCases({ beforeEach, expect, it }, async () => ({
    origin,
    token: (await listener()).token,
    site: site.origin,
  }));
});
