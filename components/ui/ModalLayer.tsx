import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useIsLayerCovered } from '../../providers/layerStore';
import { WriteFailureBanner } from './WriteFailureBanner';

interface ModalLayerProps {
  label: string;
  onClose: () => void;
}

/** The platform modal under a sheet or dialog. It confines focus, and handles Android's back button and Escape. */
export function ModalLayer({ label, onClose, children }: PropsWithChildren<ModalLayerProps>): ReactElement {
  const isCovered = useIsLayerCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill} onAccessibilityEscape={onClose}>
        <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
      </KeyboardAvoidingView>
      {!isCovered && <WriteFailureBanner />}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
