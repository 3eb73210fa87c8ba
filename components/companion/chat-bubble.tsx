import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { radii, space } from '@/constants/theme';
import type { ChatMessage } from '@/domain/chat-messages';
import { createStyles } from '@/hooks/use-theme';

export function ChatBubble({
  author,
  children,
}: PropsWithChildren<{ author: ChatMessage['role'] }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bubble, styles[author]]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radii.card },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomEndRadius: space.xs,
    backgroundColor: colors.primary,
  },
  assistant: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    borderBottomStartRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
