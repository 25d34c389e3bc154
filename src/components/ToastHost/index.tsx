import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../../store';
import { space } from '../../theme';
import { ToastView } from './ToastView';

export type ToastEdge = 'top' | 'bottom';

/** Shows the toast at `edge` of its parent, unless another screen or a modal covers it. */
export function ScreenToastHost({
  edge,
}: {
  edge: ToastEdge;
}): ReactElement | null {
  const isFocused = useIsFocused();
  const toast = useToastStore(state => state.toast);
  const hasModal = useToastStore(state => state.modalIds.length > 0);
  return toast && isFocused && !hasModal ? (
    <ToastView toast={toast} style={{ [edge]: space.md }} />
  ) : null;
}

/** Shows the toast in the topmost modal. At the top, it hides no control of a sheet. */
export function ModalToastHost(): ReactElement | null {
  const modalId = useId();
  const insets = useSafeAreaInsets();
  const addModal = useToastStore(state => state.addModal);
  const toast = useToastStore(state => state.toast);
  const isTopmost = useToastStore(state => state.modalIds.at(-1) === modalId);

  useEffect(() => addModal(modalId), [addModal, modalId]);

  return toast && isTopmost ? (
    <ToastView toast={toast} style={{ top: insets.top + space.lg }} />
  ) : null;
}
