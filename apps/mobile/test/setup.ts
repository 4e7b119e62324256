import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js')
);

// Nothing is laid out under Jest, so lists are told they have a tall window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2400),
    measureFirstChildLayout: box(2400),
    measureItemLayout: box(64),
  };
});

// The phone's own, which takes a file by its address.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

// React Native's stand-in for the input lacks this method of the real one.
jest.requireMock(
  'react-native/Libraries/Components/TextInput/TextInput'
).default.prototype.setSelection = jest.fn();

// The preset's own phone has its text at twice the size.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

configure({ asyncUtilTimeout: 5000 });
