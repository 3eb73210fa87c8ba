import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import type { CheckInRequest } from '@/api/endpoints.generated';
import { addLocalDays, getInstantAt, getLocalDate } from '@/domain/local-date';

import { fetchRecords, type Session } from './users';

export const TIME_ZONE = 'Europe/London';

export function getDateDaysAgo(dayCount: number) {
  return addLocalDays(getLocalDate(new Date(), TIME_ZONE), -dayCount);
}

export function getInstantDaysAgo(dayCount: number, localTime: string) {
  return getInstantAt(getDateDaysAgo(dayCount), localTime, TIME_ZONE);
}

export function createCheckIn(user: Session, ageDays: number, answers: Partial<CheckInRequest> = {}) {
  const localDate = getDateDaysAgo(ageDays);
  return user.callApi(`PUT /check-ins/${localDate}`, {
    id: randomUUID(),
    tz: TIME_ZONE,
    mood: 3,
    urge: 4,
    prayersKept: 5,
    updatedAt: getInstantDaysAgo(ageDays, '00:00'),
    ...answers,
  });
}

export function createRelapse(user: Session, ageDays: number, note: string | null = null) {
  return user.callApi(`PUT /relapses/${randomUUID()}`, { occurredAt: subDays(new Date(), ageDays), note });
}

export async function fetchCheckIns(user: Session) {
  return (await fetchRecords(user)).checkIns;
}

export const getJournalField = (page: Page) => page.getByRole('textbox', { name: 'Journal' });

/** Opens the check-in from Home and answers it without saving. */
export async function fillCheckIn(page: Page, journal: string) {
  await page.getByRole('button', { name: /^Today’s check-in/ }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('radio', { name: '4' }).click();
  await getJournalField(page).fill(journal);
}

export async function saveCheckIn(page: Page) {
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await page.getByRole('button', { name: /^Today’s check-in, Done/ }).waitFor();
}

/** In a browser, "Save PDF" downloads the HTML that a phone would print. */
export async function downloadCertificate(page: Page, buttonName: 'Save PDF' | 'Save image') {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}
