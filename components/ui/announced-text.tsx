import { Children, type ReactElement, useState } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

/**
 * Implements what a browser does and React Native's Text does not: `role="alert"` is spoken when it appears
 * or changes, and `aria-live` when it changes. `children` must be plain text.
 */
export function AnnouncedText({ 'aria-live': _politeness, ...textProps }: TextProps): ReactElement {
  const text = Children.toArray(textProps.children).join('');
  const [silentText, setSilentText] = useState(textProps.role === 'alert' ? null : text);
  if (silentText !== null && silentText !== text) setSilentText(null);

  useAnnouncement(silentText === null ? text : null);
  return <Text {...textProps} />;
}
