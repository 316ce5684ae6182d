import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { settleApp } from '../../test/clock';
import ComponentProviders from '../../test/ComponentProviders';
import AppModal from './AppModal';
import KeyboardSafeView from './KeyboardSafeView';

const WINDOW_HEIGHT = 844;
const BOTTOM_INSET = 34;
const TAB_BAR_HEIGHT = 90;
const KEYBOARD_HEIGHT = 300;
const SHOW_EVENT = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });

/** Renders `element` at `height` under an open keyboard, and returns the view that avoids it. */
async function renderUnderKeyboard(element, { height, tabBarHeight }) {
  render(<BottomTabBarHeightContext value={tabBarHeight}>{element}</BottomTabBarHeightContext>, {
    wrapper: ComponentProviders,
  });
  await settleApp();
  const view = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout: { y: 0, height } } });
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit(SHOW_EVENT, { endCoordinates }));
  return view;
}

test('leaves the bottom inset of a full-height screen behind the keyboard', async () => {
  const view = await renderUnderKeyboard(<KeyboardSafeView />, { height: WINDOW_HEIGHT });

  expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - BOTTOM_INSET });
});

test('keeps all of a tab screen above the keyboard', async () => {
  const view = await renderUnderKeyboard(<KeyboardSafeView />, {
    height: WINDOW_HEIGHT - TAB_BAR_HEIGHT,
    tabBarHeight: TAB_BAR_HEIGHT,
  });

  expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - TAB_BAR_HEIGHT });
});

test('treats the modal of a tab screen as full-height', async () => {
  const view = await renderUnderKeyboard(<AppModal isVisible />, {
    height: WINDOW_HEIGHT,
    tabBarHeight: TAB_BAR_HEIGHT,
  });

  expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - BOTTOM_INSET });
});
