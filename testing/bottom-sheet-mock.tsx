import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useContext,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

export {
  View as BottomSheetBackdrop,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

type ContentById = Record<string, ReactNode>;

const PortalContext = createContext<Dispatch<SetStateAction<ContentById>>>(() => {
  throw new Error('BottomSheetModal was rendered outside BottomSheetModalProvider');
});

export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const [contentById, setContentById] = useState<ContentById>({});
  return (
    <PortalContext value={setContentById}>
      {children}
      {Object.entries(contentById).map(([id, content]) => content && <View key={id}>{content}</View>)}
    </PortalContext>
  );
}

interface ModalProps extends PropsWithChildren {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onChange?: () => void;
  onDismiss?: () => void;
}

/** Like the real one, it renders its children in the provider, and only while it is presented. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }: ModalProps) {
  const id = useId();
  const setContentById = useContext(PortalContext);
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      onChange?.();
    },
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  useLayoutEffect(() => {
    if (!isPresented) return;
    setContentById((contentById) => ({ ...contentById, [id]: children }));
    return () => setContentById((contentById) => ({ ...contentById, [id]: null }));
  }, [children, id, isPresented, setContentById]);

  return null;
}
