import type { Lesson } from '@/domain/programme/lesson';

import { howUrgesWorkLesson } from './01-how-urges-work';
import { yourWhyLesson } from './02-your-why';
import { triggersLesson } from './03-triggers';
import { ifThenPlansLesson } from './04-if-then-plans';
import { phoneAndBedroomLesson } from './05-phone-and-bedroom';
import { sleepLesson } from './06-sleep';
import { contentFilterLesson } from './07-content-filter';
import { acceptanceLesson } from './08-acceptance';
import { defusionLesson } from './09-defusion';
import { groundingLesson } from './10-grounding';
import { stressLesson } from './11-stress';
import { waswasLesson } from './12-waswas';
import { boredomLesson } from './13-boredom';
import { lonelinessLesson } from './14-loneliness';
import { guiltAndShameLesson } from './15-guilt-and-shame';
import { tawbahLesson } from './16-tawbah';
import { lapseLesson } from './17-lapse';
import { prayerLesson } from './18-prayer';
import { patternsLesson } from './19-patterns';
import { therapistLesson } from './20-therapist';
import { keepGoingLesson } from './21-keep-going';

/** In path order. */
export const LESSONS: readonly Lesson[] = [
  howUrgesWorkLesson,
  yourWhyLesson,
  triggersLesson,
  ifThenPlansLesson,
  phoneAndBedroomLesson,
  sleepLesson,
  contentFilterLesson,
  acceptanceLesson,
  defusionLesson,
  groundingLesson,
  stressLesson,
  waswasLesson,
  boredomLesson,
  lonelinessLesson,
  guiltAndShameLesson,
  tawbahLesson,
  lapseLesson,
  prayerLesson,
  patternsLesson,
  therapistLesson,
  keepGoingLesson,
];
