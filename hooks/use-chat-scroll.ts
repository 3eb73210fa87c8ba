import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';

import { type ChatRow, findCurrentGuidanceIndex } from '@/domain/chat-rows';

const ANCHOR_TOLERANCE = 24;

interface ChatScrollProps extends Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> {
  ref: RefObject<FlashListRef<ChatRow> | null>;
  initialScrollIndex: number | undefined;
}

/**
 * Keeps the list at its anchor while replies grow and the keyboard moves, until the user scrolls away.
 * The anchor is the end, or current crisis guidance, whose call button a reply must not push off the screen.
 */
export function useChatScroll(rows: ChatRow[]): ChatScrollProps {
  const ref = useRef<FlashListRef<ChatRow>>(null);
  const isAnchored = useRef(true);
  const previousOffset = useRef(0);
  const guidanceIndex = findCurrentGuidanceIndex(rows);
  const guidanceKey = rows[guidanceIndex]?.key;
  const lastKey = rows.at(-1)?.key;

  function findGuidanceOffset(): number | undefined {
    const layout = guidanceIndex < 0 ? undefined : ref.current?.getLayout(guidanceIndex);
    return layout && layout.y + (ref.current?.getFirstItemOffset() ?? 0);
  }

  function scrollToAnchor(): void {
    if (!isAnchored.current) return;
    const offset = findGuidanceOffset();
    if (offset === undefined) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    else ref.current?.scrollToOffset({ offset, animated: false });
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const anchorOffset = Math.min(
      findGuidanceOffset() ?? Infinity,
      contentSize.height - layoutMeasurement.height,
    );
    const distance = Math.abs(contentOffset.y - anchorOffset);
    // Growing content also adds distance, so only a movement away from the anchor releases it.
    const isMovingAway = distance > Math.abs(previousOffset.current - anchorOffset);
    isAnchored.current = distance <= ANCHOR_TOLERANCE || (isAnchored.current && !isMovingAway);
    previousOffset.current = contentOffset.y;
  }

  const restoreAnchor = useEffectEvent(() => {
    isAnchored.current = true;
    scrollToAnchor();
  });
  useEffect(() => restoreAnchor(), [guidanceKey, lastKey]);

  return {
    ref,
    // FlashList repeats its initial scroll for a moment after mounting, by default to the last row.
    initialScrollIndex: guidanceIndex < 0 ? undefined : guidanceIndex,
    onScroll: trackScroll,
    onLayout: scrollToAnchor,
    onContentSizeChange: scrollToAnchor,
  };
}
