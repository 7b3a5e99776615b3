jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({
  createURL: () => 'officecollab://',
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('expo-task-manager', () => require('./phone').taskManager);
jest.mock('expo-background-task', () => require('./phone').backgroundTask);
jest.mock('@/platform/push', () => ({ pushGateway: require('./phone').fakePushGateway }));

for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => require('./phone').androidDialog,
  );
}

// Streams through Node, so that screens get the stand-in's live updates.
jest.mock('expo/fetch', () => ({
  fetch: (url, options) =>
    new Promise((resolve, reject) => {
      const answer = (reply) =>
        resolve({
          ok: reply.statusCode === 200,
          status: reply.statusCode,
          headers: { get: (name) => reply.headers[name] ?? null },
          body: require('node:stream').Readable.toWeb(reply),
        });
      require('node:http')
        .get(url, { ...options, agent: false }, answer)
        .on('error', reject);
    }),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [
    {
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24hourClock: true,
      firstWeekday: 2,
    },
  ],
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
