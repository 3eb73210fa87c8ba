import { buildStreaks } from '@/testing/build-streaks';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';
import { waitForListLoad } from '@/testing/wait-for-list-load';

import { PastStreaksScreen } from './past-streaks.screen';

it('gives every control a role and a label', async () => {
  const streaks = buildStreaks([64, 23].map(getTimeDaysAgo), 'Up late');
  await renderComponent(<PastStreaksScreen />, { records: { streaks } });
  await waitForListLoad();

  expectAccessibleControls();
});
