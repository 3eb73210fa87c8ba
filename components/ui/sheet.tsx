import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, space } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { createStyles } from '@/hooks/use-theme';

import { PageTitle } from './page-title';
import { useSheetRegistration } from './sheet-host';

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

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useHardwareBack(isOpen, onClose);
  useSheetRegistration(isOpen);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + space.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <PageTitle title={title} subtitle={message} />
          <SheetContext value>{children}</SheetContext>
        </View>
      </BottomSheetScrollView>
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
