import * as appText from '@/components/ui/app-text';
import * as textField from '@/components/ui/text-field';
import * as touchable from '@/components/ui/touchable';

/** Call it before the first render. The function that it returns lists what `action` rendered. */
export function recordRenders() {
  const renderText = jest.spyOn(appText, 'AppText');
  const renderField = jest.spyOn(textField, 'TextField');
  const renderControl = jest.spyOn(touchable, 'Touchable');

  return async function listRenders(action: () => Promise<unknown>) {
    [renderText, renderField, renderControl].forEach((spy) => spy.mockClear());
    await action();
    return {
      texts: renderText.mock.calls.map(([{ children }]) => children),
      controlLabels: [...renderField.mock.calls, ...renderControl.mock.calls].map(([{ label }]) => label),
    };
  };
}
