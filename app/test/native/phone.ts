/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use import */
// Fakes for the native modules whose stock mocks return nothing.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_view, { result }) => (result === 'base64' ? 'iVBORw==' : '/tmp/card.png'),
}));
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  RectButton: 'RectButton',
}));
jest.mock('expo-calendar/legacy', () => ({
  Availability: { FREE: 'free' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(() => [{ granted: true }]),
}));
jest.mock('expo-audio', () => {
  const play = jest.fn();
  return {
    play,
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: jest.fn(() => ({
      play,
      seekTo: async () => undefined,
      remove: jest.fn(),
      release: jest.fn(),
    })),
  };
});
jest.mock('expo-notifications', () => {
  const phone = { scheduled: new Map(), granted: false, agrees: true };
  return {
    phone,
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: async () => ({ granted: phone.granted }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: (phone.granted = phone.agrees) })),
    scheduleNotificationAsync: async (request) => void phone.scheduled.set(request.identifier, request),
    cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  };
});
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return files.get(this.uri).length;
    }
    create() {
      files.set(this.uri, '');
    }
    write(content) {
      files.set(this.uri, content);
    }
    async bytes() {
      return new Uint8Array(Buffer.from(files.get(this.uri)));
    }
  }
  class Directory extends File {
    get inside() {
      return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.inside.length > 0;
    }
    delete() {
      for (const uri of this.inside) files.delete(uri);
    }
  }
  return { files, Directory, File, Paths: { cache: 'cache', document: 'documents' } };
});

beforeEach(() => {
  jest.clearAllMocks();
  require('expo-file-system').files.clear();
  require('expo-secure-store').items.clear();
});
