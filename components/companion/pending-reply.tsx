import { type ReactElement, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from '@/components/ui/layout';
import { radii, space } from '@/constants/theme';
import { useCompanionName } from '@/hooks/use-companion-name';
import { createStyles } from '@/hooks/use-theme';

import { ChatBubble } from './chat-bubble';
import { CompanionReply } from './companion-reply';
import { StreamedRepliesContext } from './streamed-replies';

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_PULSE_MS = 480;

/** A typing indicator until the first delta, and then the text received so far. */
export function PendingReply({ replyToId }: { replyToId: string }): ReactElement {
  const { t } = useTranslation();
  const name = useCompanionName();
  const text = useContext(StreamedRepliesContext)[replyToId];

  if (text) return <CompanionReply text={text} />;
  return (
    <ChatBubble author="assistant">
      <Row accessible role="progressbar" aria-label={t('companion.typing', { name })} gap="xs">
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </ChatBubble>
  );
}

function TypingDot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.35);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: DOT_PULSE_MS }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  dot: {
    width: space.sm,
    height: space.sm,
    marginVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
}));
