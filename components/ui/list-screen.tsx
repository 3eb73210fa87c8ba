import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { space } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/use-screen-insets';

import { PinnedView } from './pinned-view';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame } from './screen-frame';

/** The `contentContainerStyle` of a list inside a ListScreen. */
export const listContentStyle = {
  flexGrow: 1,
  paddingHorizontal: space.gutter,
  paddingTop: space.xs,
  paddingBottom: space.xl,
} as const;

export function ListSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

interface ListScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose child scrolls by itself, such as a FlashList. It shrinks above the keyboard. */
export function ListScreen({ header, footer, children }: ListScreenProps): ReactElement {
  const insets = useScreenInsets();
  return (
    <ScreenFrame>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.body}>
        <PinnedView style={[styles.header, { paddingTop: insets.top + space.sm }]}>{header}</PinnedView>
        <View style={[styles.body, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  body: { flex: 1 },
  separator: { height: space.md },
});
