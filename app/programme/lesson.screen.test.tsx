import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { tawbahLesson } from '@/data/lessons/16-tawbah';
import { getSource } from '@/data/source-catalogue';
import { MADHHABS } from '@/domain/profile-fields';
import { selectLessonCompletions } from '@/store/records/records.selectors';
import type { TestStoreOptions } from '@/testing/create-test-store';
import { expectAccessibleControls } from '@/testing/expect-accessible-controls';
import { pressButton } from '@/testing/press-button';
import { renderComponent } from '@/testing/render-component';

import { LessonScreen } from './lesson.screen';
import { LessonsScreen } from './lessons.screen';

const renderLesson = (lessonId: string, options?: TestStoreOptions) =>
  renderComponent(<LessonScreen route={{ params: { lessonId } }} />, options);

it.each([0, 1, 2])('gives every control of step %d a role and a label', async (stepIndex) => {
  await renderLesson('sleep');
  await pressButton('Continue', stepIndex);
  expectAccessibleControls();
});

it('gives every control of the path a role and a label', async () => {
  await renderComponent(<LessonsScreen />);
  expectAccessibleControls();
});

it('opens a later lesson without the earlier ones', async () => {
  const { onNavigate } = await renderComponent(<LessonsScreen />);
  await pressButton(/^16\. /);
  expect(onNavigate).toHaveBeenCalledWith('Lesson', { lessonId: 'tawbah' });
});

it.each(MADHHABS)('shows the source for the %s setting', async (madhhab) => {
  await renderLesson('tawbah', { profile: { madhhab } });
  await pressButton('Continue');
  expect(screen.getByText(getSource(tawbahLesson.sourceIds[madhhab]).translation)).toBeOnTheScreen();
});

it('opens the tool that the lesson teaches', async () => {
  const { onNavigate } = await renderLesson('how-urges-work');
  await pressButton('Continue', 2);
  await pressButton(/^Box breathing/);
  expect(onNavigate).toHaveBeenCalledWith('ToolPlayer', { tool: 'box' });
});

it('keeps the first completion date when a lesson is read again', async () => {
  const completion = { id: 'sleep', lessonId: 'sleep', completedAt: '2026-05-01T12:00:00Z' };
  const { store } = await renderLesson('sleep', { records: { lessonCompletions: [completion] } });

  await pressButton('Continue', 2);
  await pressButton('Complete lesson');

  await screen.findByRole('heading', { name: 'Lesson 6 complete' });
  expect(selectLessonCompletions(store.getState())).toEqual([completion]);
});

it('shows an error when the device cannot store the completion', async () => {
  await renderLesson('sleep');
  await pressButton('Continue', 2);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Complete lesson');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});
