import { BackHandler } from 'react-native';

export const backListeners = new Set();

export function recordBackListeners() {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
}
