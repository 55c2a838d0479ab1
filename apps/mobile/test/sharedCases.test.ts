import { defineApiCases } from '../../../test/support/apiCases';
import { ORIGIN, startFakeServer } from './fakes/server';

describe('the fake server', () => {
  defineApiCases({ beforeEach, expect, it }, async () => {
    startFakeServer();
    return { origin: ORIGIN, token: 'token', site: 'https://harbour.example' };
  });
});
