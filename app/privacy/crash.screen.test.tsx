import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { CrashScreen } from './crash.screen';

it('gives every control a role and a label', async () => {
  await renderComponent(
    <CrashScreen error={new Error('Render failed')} onRetry={jest.fn()} onOpenSos={jest.fn()} />,
  );

  expectAccessibleControls();
});
