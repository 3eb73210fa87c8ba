import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { StorageErrorScreen } from './storage-error.screen';

it('gives every control a role and a label', async () => {
  await renderComponent(<StorageErrorScreen />);

  expectAccessibleControls();
});
