import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { brandColors, radii, space, type SpaceName } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useScrollOverflow } from '@/hooks/use-scroll-overflow';

import { EdgeDivider } from './edge-divider';
import { GradientSurface } from './gradient-surface';
import { Column } from './layout';
import { PinnedView } from './pinned-view';
import { ScreenFooter } from './screen-footer';
import { type ScreenBackground, ScreenFrame } from './screen-frame';

const OVERSCROLL_HEIGHT = 600;

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Drawn on the hero gradient in place of `header`; scrolls with the content. */
  hero?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  background?: ScreenBackground;
  gap?: SpaceName;
  /** A change resets the scroll offset, for example between the steps of a flow. */
  contentKey?: string | number;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A scrolling screen that keeps clear of the safe areas and the keyboard. */
export function Screen({
  header,
  hero,
  footer,
  background,
  gap = 'lg',
  contentKey,
  scrollViewRef,
  refreshControl,
  onScroll,
  children,
}: ScreenProps): ReactElement {
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isScrolled, hasOverflow, scrollViewProps } = useScrollOverflow(contentKey);
  const hasHero = Boolean(hero);
  const hasFooter = Boolean(footer);
  const paddingTop = insets.top + space.sm;

  return (
    <ScreenFrame background={background} hasHero={hasHero}>
      {!hasHero && (
        <PinnedView style={[styles.header, { paddingTop }]}>
          {header}
          {isScrolled && <EdgeDivider edge="bottom" />}
        </PinnedView>
      )}
      <KeyboardAwareScrollView
        key={contentKey}
        ref={scrollViewRef}
        bottomOffset={(hasFooter ? footerHeight : 0) + space.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        {...scrollViewProps}
        onScroll={(event) => {
          scrollViewProps.onScroll?.(event);
          onScroll?.(event);
        }}
        contentContainerStyle={styles.scrollContent}
      >
        {hasHero && (
          <>
            <View style={styles.overscroll} />
            <GradientSurface hasPattern style={[styles.hero, { paddingTop }]}>
              {hero}
            </GradientSurface>
          </>
        )}
        <Column
          gap={gap}
          style={[
            styles.content,
            hasHero && styles.contentAfterHero,
            !hasFooter && { paddingBottom: insets.bottom + space.xl },
          ]}
        >
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {hasHero && isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onHeightChange={setFooterHeight}>
            {hasOverflow && <EdgeDivider edge="top" />}
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  scrollContent: { flexGrow: 1 },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    start: 0,
    end: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: brandColors.navy,
  },
  hero: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    borderBottomStartRadius: radii.hero,
    borderBottomEndRadius: radii.hero,
  },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
  contentAfterHero: { paddingTop: space.lg },
  statusBarBackdrop: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: brandColors.navy },
});
