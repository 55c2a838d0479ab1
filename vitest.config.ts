import { defineConfig } from 'vitest/config';

// Time limits only catch a hang. Speed is measured in bench/.
const patience = { testTimeout: 180_000, hookTimeout: 180_000, expect: { poll: { timeout: 120_000, interval: 50 } } };

export default defineConfig({
  test: {
    globalSetup: 'test/support/buildServer.ts',
    projects: [
      {
        test: {
          ...patience,
          name: 'unit',
          include: ['{packages/*,apps/server,apps/extension}/src/**/*.test.ts', 'dev/**/*.test.ts'],
        },
      },
      { test: { ...patience, name: 'api', include: ['apps/server/test/api/*.test.ts'] } },
      { test: { ...patience, name: 'voices', include: ['apps/server/test/voices/*.test.ts'], testTimeout: 900_000 } },
      { test: { ...patience, name: 'faults', include: ['apps/server/test/faults/*.test.ts'] } },
      {
        test: {
          ...patience,
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 1_200_000,
          hookTimeout: 1_200_000,
        },
      },
    ],
  },
});
