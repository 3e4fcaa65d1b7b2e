// Stand-ins for the native code that jest-expo has none for.
import { randomUUID } from 'node:crypto';
import process from 'node:process';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://pora.test';
globalThis.expo.uuidv4 = randomUUID;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement, Fragment } = jest.requireActual('react');
  // The library's own stand-in leaves out the handle, which holds a sheet's title and Close.
  const sheet = ({ handleComponent, children }) => createElement(Fragment, null, createElement(handleComponent), children);
  return { __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock'), default: sheet };
});
jest.mock('react-native-nitro-modules', () => ({}));

// Only Metro compiles the styles.
jest.mock('@/global.css', () => ({}));
jest.mock('uniwind', () => ({ ...jest.requireActual('uniwind'), useCSSVariable: name => Array.isArray(name) ? name.map(() => 'black') : 'black' }));

// MMKV's own stand-in, kept by name so that it outlives the app as a file would.
const mockFiles = new Map();
jest.mock('react-native-mmkv', () => ({
  createMMKV({ id }) {
    if (!mockFiles.has(id))
      mockFiles.set(id, jest.requireActual('react-native-mmkv').createMMKV({ id }));
    return mockFiles.get(id);
  },
}));

jest.mock('expo-haptics');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: true }), addNetworkStateListener: jest.fn() }));

jest.mock('expo-audio', () => {
  const recorder = { uri: 'file:///cache/recording.m4a', prepareToRecordAsync: jest.fn(), record: jest.fn(), stop: jest.fn() };
  return {
    RecordingPresets: {},
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(),
    useAudioRecorder: () => recorder,
    useAudioRecorderState: () => ({ durationMillis: 0 }),
  };
});

// Nothing is laid out here, so lists are told that they have room for twenty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(1000),
    measureFirstChildLayout: box(1000),
    measureItemLayout: box(50),
  };
});
