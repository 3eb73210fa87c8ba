import type { ReactElement } from 'react';

import { CheckInForm } from '@/components/check-in/check-in-form';
import { useToday } from '@/hooks/use-today';

export function CheckInScreen(): ReactElement {
  const today = useToday();
  // At midnight or in a new time zone, the form restarts from the draft for the new date.
  return <CheckInForm key={today} localDate={today} />;
}
