import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, TextInput } from 'react-native';
import { settleApp } from '../../test/clock';
import ComponentProviders from '../../test/ComponentProviders';
import AppModal from './AppModal';

const emitNativeEvent = (propName) => act(() => screen.UNSAFE_getByType(Modal).props[propName]?.());

async function openModal(props) {
  render(<AppModal isVisible {...props} />, { wrapper: ComponentProviders });
  emitNativeEvent('onShow');
  await settleApp();
}

async function closeModal(props) {
  screen.rerender(<AppModal isVisible={false} {...props} />);
  await settleApp();
}

test('hides the backdrop from screen readers', async () => {
  await openModal();

  expect(screen.UNSAFE_queryAllByProps({ accessible: true })).toHaveLength(0);
});

if (Platform.OS === 'ios') {
  test('does not call onHidden before the native dismissal', async () => {
    const onHidden = jest.fn();
    await openModal({ onHidden });

    await closeModal({ onHidden });

    expect(onHidden).not.toHaveBeenCalled();
  });

  test('calls onHidden after the native dismissal', async () => {
    const onHidden = jest.fn();
    await openModal({ onHidden });
    await closeModal({ onHidden });

    emitNativeEvent('onDismiss');

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  test('calls onHidden after the exit animation', async () => {
    const onHidden = jest.fn();
    await openModal({ onHidden });

    await closeModal({ onHidden });

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('dismisses the keyboard of the screen behind it', async () => {
    jest.spyOn(Keyboard, 'dismiss');

    await openModal();

    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  });

  test('focuses an input again if its autoFocus opened no keyboard', async () => {
    const calls = [];
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      blur: () => calls.push('blur'),
      focus: () => calls.push('focus'),
    });

    await openModal();

    expect(calls).toEqual(['blur', 'focus']);
  });
}
