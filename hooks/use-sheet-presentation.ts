import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useEffectEvent, useMemo, useReducer, useRef } from 'react';
import { Keyboard } from 'react-native';

type Phase = 'closed' | 'mounting' | 'presented' | 'dismissing' | 'dismissedByUser';
type SheetEvent = 'open' | 'close' | 'move' | 'unmount';

/**
 * BottomSheetModal never renders again after a `dismiss` that precedes its layout, and drops a `present`
 * during its dismissal. A request therefore waits for a phase that has a transition for it.
 */
const TRANSITIONS: Record<Phase, Partial<Record<SheetEvent, Phase>>> = {
  closed: { open: 'mounting' },
  mounting: { move: 'presented', unmount: 'dismissedByUser' },
  presented: { close: 'dismissing', unmount: 'dismissedByUser' },
  dismissing: { unmount: 'closed' },
  dismissedByUser: { close: 'closed' },
};

function getNextPhase(phase: Phase, event: SheetEvent): Phase {
  return TRANSITIONS[phase][event] ?? phase;
}

interface ModalProps {
  ref: RefObject<BottomSheetModal | null>;
  onAnimate: () => void;
  onChange: () => void;
  onDismiss: () => void;
}

/** Returns the props that make a BottomSheetModal follow `isOpen`. */
export function useSheetPresentation(isOpen: boolean, onUserDismiss: () => void): ModalProps {
  const ref = useRef<BottomSheetModal>(null);
  const [phase, dispatch] = useReducer(getNextPhase, 'closed');
  const reportUserDismissal = useEffectEvent(onUserDismiss);

  const request = isOpen ? 'open' : 'close';
  if (getNextPhase(phase, request) !== phase) dispatch(request);

  useEffect(() => {
    if (phase === 'mounting' || phase === 'dismissing') Keyboard.dismiss();
    if (phase === 'mounting') ref.current?.present();
    if (phase === 'dismissing') ref.current?.dismiss();
    if (phase === 'dismissedByUser') reportUserDismissal();
  }, [phase]);

  return useMemo(
    () => ({
      ref,
      onAnimate: () => dispatch('move'),
      // Under reduced motion, `onAnimate` is not called.
      onChange: () => dispatch('move'),
      onDismiss: () => dispatch('unmount'),
    }),
    [],
  );
}
