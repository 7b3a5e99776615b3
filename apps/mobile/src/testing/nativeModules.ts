jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: require('./phone/display').useSafeAreaInsets,
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-linking', () => ({
  createURL: () => 'officecollab://',
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
jest.mock('expo-document-picker', () => require('./phone/files').documentPicker);
jest.mock('expo-file-system', () => require('./phone/files').fileSystem);
jest.mock('expo-image-picker', () => require('./phone/photos').imagePicker);
jest.mock('expo-image-manipulator', () => require('./phone/photos').imageManipulator);
jest.mock('expo-localization', () => require('./phone/localization').localization);
jest.mock('expo-secure-store', () => require('./phone/secureStore').secureStore);
jest.mock('expo-notifications', () => require('./phone/notifications').notifications);
jest.mock('expo-task-manager', () => require('./phone/backgroundTask').taskManager);
jest.mock('expo-background-task', () => require('./phone/backgroundTask').backgroundTask);
jest.mock('@/platform/push', () => ({ pushGateway: require('./phone/push').fakePushGateway }));

for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`, () =>
    require('./phone/dateDialog').dateDialog(
      dialog.endsWith('Date') ? 'dateSetAction' : 'timeSetAction',
    ),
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

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...require('./phone/display').listMeasures,
}));
