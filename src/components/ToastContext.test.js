import { act, renderHook } from '@testing-library/react-native';
import { ToastProvider, useToast, useToastState } from './ToastContext';

function renderToast(title) {
  const { result } = renderHook(() => ({ ...useToast(), ...useToastState() }), {
    wrapper: ToastProvider,
  });
  act(() => result.current.showSuccess(title));
  return result;
}

test('hides a toast after its duration', () => {
  const result = renderToast('Card added');

  act(() => jest.advanceTimersByTime(2200));

  expect(result.current.toast).toBeNull();
});

test('keeps a toast that is not yet rendered when the previous timeout expires', () => {
  const result = renderToast('Card added');

  act(() => {
    result.current.showError("Couldn't save");
    jest.advanceTimersByTime(2200);
  });

  expect(result.current.toast).toMatchObject({ title: "Couldn't save" });
});
