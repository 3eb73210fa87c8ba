import { EditPlanScreen } from '@/app/programme/edit-plan.screen';
import { LessonScreen } from '@/app/programme/lesson.screen';
import { LessonsScreen } from '@/app/programme/lessons.screen';
import { PatternsScreen } from '@/app/programme/patterns.screen';
import { PlansScreen } from '@/app/programme/plans.screen';
import { RelapseReviewScreen } from '@/app/programme/relapse-review.screen';
import { TrustedPersonScreen } from '@/app/programme/trusted-person.screen';
import { modalOptions } from '@/navigation/screen-options';

export const programmeRoutes = {
  Lessons: LessonsScreen,
  Lesson: { screen: LessonScreen, options: modalOptions },
  Patterns: PatternsScreen,
  Plans: PlansScreen,
  EditPlan: EditPlanScreen,
  TrustedPerson: TrustedPersonScreen,
  RelapseReview: { screen: RelapseReviewScreen, options: modalOptions },
};
