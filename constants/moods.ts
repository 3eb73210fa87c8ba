export const MOOD_APPEARANCES = [
  { value: 1, labelKey: 'journal.moods.heavy', icon: 'emoticon-cry-outline', tone: 'primary' },
  { value: 2, labelKey: 'journal.moods.low', icon: 'emoticon-sad-outline', tone: 'primary' },
  { value: 3, labelKey: 'journal.moods.okay', icon: 'emoticon-neutral-outline', tone: 'primary' },
  { value: 4, labelKey: 'journal.moods.good', icon: 'emoticon-happy-outline', tone: 'success' },
  { value: 5, labelKey: 'journal.moods.light', icon: 'emoticon-excited-outline', tone: 'success' },
] as const;

export function getMoodAppearance(mood: number): (typeof MOOD_APPEARANCES)[number] {
  const appearance = MOOD_APPEARANCES.find(({ value }) => value === mood);
  if (appearance === undefined) throw new RangeError(`mood is ${mood}; expected an integer from 1 to 5`);
  return appearance;
}
