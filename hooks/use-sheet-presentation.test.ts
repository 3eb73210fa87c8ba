import { act, renderHook } from '@testing-library/react-native';

import { useSheetPresentation } from './use-sheet-presentation';

function renderOpeningSheet() {
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const onUserDismiss = jest.fn();
  const { result, rerender } = renderHook((isOpen: boolean) => useSheetPresentation(isOpen, onUserDismiss), {
    initialProps: false,
  });
  Object.assign(result.current.ref, { current: modal });
  rerender(true);
  return { ...result.current, modal, onUserDismiss, setIsOpen: rerender };
}

it.each(['onAnimate', 'onChange'] as const)('defers an early dismissal until %s reports a layout', (name) => {
  const sheet = renderOpeningSheet();

  sheet.setIsOpen(false);
  expect(sheet.modal.dismiss).not.toHaveBeenCalled();

  act(sheet[name]);
  expect(sheet.modal.dismiss).toHaveBeenCalledTimes(1);
});

it('presents a sheet again that was reopened during its dismissal', () => {
  const { modal, onAnimate, onDismiss, onUserDismiss, setIsOpen } = renderOpeningSheet();
  act(onAnimate);
  setIsOpen(false);

  setIsOpen(true);
  expect(modal.present).toHaveBeenCalledTimes(1);

  act(onDismiss);
  expect(modal.present).toHaveBeenCalledTimes(2);
  expect(onUserDismiss).not.toHaveBeenCalled();
});

it("reports the user's dismissal once, without dismissing the unmounted modal", () => {
  const { modal, onAnimate, onDismiss, onUserDismiss, setIsOpen } = renderOpeningSheet();
  act(onAnimate);

  act(onDismiss);
  setIsOpen(false);

  expect(onUserDismiss).toHaveBeenCalledTimes(1);
  expect(modal.dismiss).not.toHaveBeenCalled();
});
