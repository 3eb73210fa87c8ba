import { buildProfile } from '@/testing/record-builders';

import { buildMadhhabChanges } from './default-method';

it('changes a default method together with the madhhab', () => {
  const profile = buildProfile({ madhhab: 'shia', calcMethod: 'Jafari', lat: 24.9, lng: 67 });
  expect(buildMadhhabChanges(profile, 'sunni')).toEqual({ madhhab: 'sunni', calcMethod: 'Karachi' });
});

it('keeps a method that the user chose', () => {
  expect(buildMadhhabChanges(buildProfile({ calcMethod: 'Tehran' }), 'shia')).toEqual({ madhhab: 'shia' });
});
