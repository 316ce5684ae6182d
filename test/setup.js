import { format } from 'node:util';
import { View } from 'react-native';
import { recordBackListeners } from './backListeners';
import { setClock } from './clock';

// React Native logs this once, when react-native-modal opens its first modal.
const EXPECTED_WARNING = /^InteractionManager has been deprecated/;

let consoleMessages;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setClock('2027-01-09T12:00:00');

  // The dropdown opens only after its position has been measured.
  View.prototype.measureInWindow.mockImplementation((callback) => callback(16, 200, 170, 44));

  recordBackListeners();

  consoleMessages = [];
  const recordMessage = (...args) => consoleMessages.push(format(...args));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  jest.clearAllTimers();
  const unexpectedMessages = consoleMessages.filter((message) => !EXPECTED_WARNING.test(message));
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
