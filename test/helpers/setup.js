import path from 'node:path';
import {failOnConsoleOutput} from './console_guard';

if (expect.getState().testPath.includes(path.join('test', 'acceptance'))) {
  failOnConsoleOutput();
}

// Jest has no layout engine. These mocks supply sizes; none replaces a service.

jest.mock('react-native-safe-area-context', () => {
  const library = jest.requireActual('react-native-safe-area-context');
  const initialMetrics = {
    frame: {x: 0, y: 0, width: 360, height: 760},
    insets: {top: 32, right: 0, bottom: 24, left: 0},
  };
  return {
    ...library,
    SafeAreaProvider: props => (
      <library.SafeAreaProvider {...props} initialMetrics={initialMetrics} />
    ),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 360, height: 760}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 360, height: 0}),
  measureItemLayout: () => ({x: 0, y: 0, width: 360, height: 48}),
}));

// React Native's mock of TextInput lacks this method.
require('react-native').TextInput.prototype.setSelection = () => {};
