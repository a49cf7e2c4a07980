import { createContext, useContext, useEffect, useId } from 'react';
import { Modal } from 'react-native';
import { useSignal } from '@/hooks/useSignal';
import { createSignal } from '@/services/signal';

const openIds = createSignal([]);

const OverlayContext = createContext({});

/** Whether an overlay lies over the caller, and how to `close` the one that the caller is in, if any. */
export function useOverlay() {
  const { id, close } = useContext(OverlayContext);
  return { isCovered: useSignal(openIds).at(-1) !== id, close };
}

/** Lies over the whole app while it is mounted. `label` is its accessible name. */
export default function Overlay({ label, transparent, onClose, children }) {
  const id = useId();
  useEffect(() => {
    openIds.set([...openIds.get(), id]);
    return () => openIds.set(openIds.get().filter((open) => open !== id));
  }, [id]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={transparent}
      aria-label={label}
      onRequestClose={onClose}
    >
      <OverlayContext value={{ id, close: onClose }}>{children}</OverlayContext>
    </Modal>
  );
}
