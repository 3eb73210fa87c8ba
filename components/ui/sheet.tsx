import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsScreenCovered } from '@/hooks/use-is-screen-covered';
import { useSheetPresentation } from '@/hooks/use-sheet-presentation';
import { createStyles } from '@/hooks/use-theme';

import { PageTitle } from './page-title';
import { useSheetRegistration } from './sheet-host';
import { SheetScrollView } from './sheet-scroll-view';
import { Touchable } from './touchable';

const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

/** True inside a Sheet, whose text inputs must report their focus to it. */
export const SheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` becomes false. */
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** VoiceOver would activate it with a tap at its centre, under the sheet, so the handle is the close button. */
function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NOT_ACCESSIBLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <Touchable label={t('common.close')} hitSlop={space.sm} onPress={() => close()}>
      <View style={useStyles().handle} />
    </Touchable>
  );
}

export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Sheets are drawn above every screen, including one that a notification or a quick action opens.
  const isVisible = !useIsScreenCovered(isOpen) && isOpen;
  const modalProps = useSheetPresentation(isVisible, onClose);

  useHardwareBack(isVisible, onClose);
  useSheetRegistration(isVisible);
  useAnnouncement(isVisible ? title : null);

  return (
    <BottomSheetModal
      {...modalProps}
      // An accessible container would hide its children from VoiceOver.
      {...NOT_ACCESSIBLE}
      stackBehavior="push"
      topInset={insets.top + space.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetScrollView
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
      >
        <PageTitle title={title} subtitle={message} />
        <SheetContext value>{children}</SheetContext>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: space.md, paddingTop: space.xs, paddingHorizontal: space.gutter },
}));
