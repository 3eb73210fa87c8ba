import { screen, waitFor } from '@testing-library/react-native';

import { CERTIFICATE_AYAH_IDS } from '@/data/featured-sources';
import { getSource } from '@/data/source-catalogue';
import { MILESTONE_DAYS, type MilestoneDays } from '@/domain/milestones';
import { buildStreaks } from '@/testing/build-streaks';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { grantPremium } from '@/testing/grant-premium';
import { pressButton } from '@/testing/press-button';
import { getTimeDaysAgo } from '@/testing/record-builders';
import { renderComponent } from '@/testing/render-component';

import { CertificateScreen } from './certificate.screen';

const FIRST_START = '2020-03-01T12:00:00Z';

function renderCertificate(days: MilestoneDays, startTimes = [FIRST_START]) {
  return renderComponent(<CertificateScreen route={{ params: { days } }} />, {
    records: { streaks: buildStreaks(startTimes) },
  });
}

it('gives every control a role and a label', async () => {
  await renderCertificate(7);
  expectAccessibleControls();
});

it('shows a free user the alias, the milestone, the date and the ayah', async () => {
  await renderCertificate(30);
  const { translation } = getSource(CERTIFICATE_AYAH_IDS[30]);
  for (const text of ['QuietCedar', 'Thirty steady days', 'March 31, 2020', translation]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows both dates of a milestone earned twice', async () => {
  await renderCertificate(7, [FIRST_START, '2020-04-01T12:00:00Z']);
  expect(screen.getByText('March 8, 2020 and again on April 8, 2020')).toBeOnTheScreen();
});

it('has no certificate for a milestone that is not earned', async () => {
  await renderCertificate(7, [getTimeDaysAgo(6)]);
  expect(screen.getByRole('heading', { name: 'Still ahead of you' })).toBeOnTheScreen();
});

it.each([
  ['Save PDF', 'sharePdf'],
  ['Save image', 'shareViewImage'],
] as const)('opens the paywall when a free user presses %s', async (name, method) => {
  const { onNavigate, services } = await renderCertificate(7);
  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'certificateExport' });
  expect(services.files[method]).not.toHaveBeenCalled();
});

it.each(MILESTONE_DAYS)('shares a %i-day PDF that does not name the habit', async (days) => {
  const { store, services } = await renderCertificate(days);
  await grantPremium(store);
  await pressButton('Save PDF');

  await waitFor(() => expect(services.files.sharePdf).toHaveBeenCalledTimes(1));
  const [{ fileName, html }] = services.files.sharePdf.mock.calls[0]!;
  expect(fileName + html).not.toMatch(/porn|masturbat|addict|relapse|recover|clean|streak|urge/i);
});

it('shares an image for a premium user', async () => {
  const { store, services } = await renderCertificate(7);
  await grantPremium(store);
  await pressButton('Save image');
  expect(services.files.shareViewImage.mock.calls[0]?.[0].fileName).toBe('certificate-7.png');
});

it('reports a failed export', async () => {
  const { store, services } = await renderCertificate(7);
  await grantPremium(store);
  services.files.sharePdf.mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Save PDF');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be made/);
});
