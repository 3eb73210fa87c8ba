import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { renderComponent } from '@/testing/render-component';

import { TermsScreen } from './terms.screen';

it('gives every control a role and a label', async () => {
  await renderComponent(<TermsScreen />);

  expectAccessibleControls();
});
