import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useIsLayerCovered } from '../../providers/layerStore';
import { FocusScope } from './FocusScope';
import { IosModal } from './IosModal';
import { WriteFailureBanner } from './WriteFailureBanner';

const PlatformModal = Platform.OS === 'ios' ? IosModal : Modal;

interface ModalLayerProps {
  label: string;
  onClose: () => void;
}

/** The platform modal under a sheet or dialog. It confines focus, and handles Android's back button and Escape. */
export function ModalLayer({ label, onClose, children }: PropsWithChildren<ModalLayerProps>): ReactElement {
  const isCovered = useIsLayerCovered();
  return (
    <PlatformModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill} onAccessibilityEscape={onClose}>
        <GestureHandlerRootView style={styles.fill}>
          <FocusScope>{children}</FocusScope>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      {!isCovered && <WriteFailureBanner />}
    </PlatformModal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
