import { z } from 'zod';

import { EMPTY_PRAYER_SETUP, prayerSetupSchema } from './prayer-setup';
import { aliasSchema, MADHHABS, SEXES, whyTextSchema } from './profile-fields';

export const onboardingDraftSchema = z.object({
  alias: z.string(),
  sex: z.enum(SEXES).nullable(),
  madhhab: z.enum(MADHHABS).nullable(),
  prayerSetup: prayerSetupSchema,
  /** Null starts the streak at the moment of submission. */
  streakStartAt: z.string().nullable(),
  whyText: z.string(),
});

export const onboardingSchema = onboardingDraftSchema.extend({
  alias: aliasSchema,
  sex: onboardingDraftSchema.shape.sex.pipe(z.enum(SEXES)),
  madhhab: onboardingDraftSchema.shape.madhhab.pipe(z.enum(MADHHABS)),
  prayerSetup: prayerSetupSchema.refine(({ location }) => location !== null),
  whyText: whyTextSchema,
});

export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;
export type OnboardingAnswers = z.infer<typeof onboardingSchema>;

export const ONBOARDING_STEPS = ['about', 'prayer', 'firstDay', 'why'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const FIELDS_BY_STEP: Record<OnboardingStep, (keyof OnboardingDraft)[]> = {
  about: ['alias', 'sex', 'madhhab'],
  prayer: ['prayerSetup'],
  firstDay: ['streakStartAt'],
  why: ['whyText'],
};

export function createOnboardingDraft(alias: string): OnboardingDraft {
  return {
    alias,
    sex: null,
    madhhab: null,
    prayerSetup: EMPTY_PRAYER_SETUP,
    streakStartAt: null,
    whyText: '',
  };
}
