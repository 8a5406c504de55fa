import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { WriteFailureBanner } from './WriteFailureBanner';

interface ModalLayerProps {
  label: string;
  onClose: () => void;
}

/** The platform modal under a sheet or dialog. It confines focus, and handles Android's back button and Escape. */
export function ModalLayer({ label, onClose, children }: PropsWithChildren<ModalLayerProps>): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill} onAccessibilityEscape={onClose}>
        <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
      </KeyboardAvoidingView>
      <WriteFailureBanner />
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
