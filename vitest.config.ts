import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 400_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
    reporters: ['default', './apps/server/src/testing/operationsReporter.ts'],
    projects: [
      {
        extends: true,
        test: { name: 'rules', include: ['packages/core/src/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'native', include: ['apps/mobile/*.test.ts'] } },
      { extends: true, test: { name: 'translations', include: ['scripts/translations.test.ts'] } },
      // Files share a worker, so that each compiles PGlite once. They share no database.
      {
        extends: true,
        test: {
          name: 'api',
          include: ['apps/server/src/**/*.test.ts'],
          // These use no other database, so a run on PostgreSQL would only repeat them.
          exclude: process.env.TEST_DATABASE_URL ? ['**/db/embedded/**'] : [],
          isolate: false,
          globalSetup: 'scripts/buildServer.ts',
        },
      },
    ],
  },
});
