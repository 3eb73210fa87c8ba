import type { Tool } from '@/domain/exercises';

export const TOOL_APPEARANCE = {
  box: { icon: 'square-rounded-outline', gradient: 'blue', minutes: 2 },
  surf: { icon: 'waves', gradient: 'teal', minutes: 4 },
  grounding: { icon: 'hand-back-right-outline', gradient: 'green', minutes: 3 },
  distance: { icon: 'cloud-outline', gradient: 'indigo', minutes: 2 },
} as const satisfies Record<Tool, object>;
