import { Modal } from 'react-native';

/** Covers the screen, which keeps its state underneath. Render it to show it. */
export default function Sheet({ label, onClose, children }) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
