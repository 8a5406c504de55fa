// Two overlapping transitions of React Native's Modal can leave an empty view controller that blocks every touch.
// They overlap when a modal closes together with its child, or opens in the commit that closes another.
import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { Portal } from 'react-native-paper';

/** UIKit completes even an unanimated dismissal asynchronously, and an unmounted Modal never calls `onDismiss`. */
const PRESENTATION_DELAY_MS = 50;

const IsInsideModalContext = createContext(false);

function RootModal({ children, ...modalProps }: ModalProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Modal {...modalProps} visible={isVisible}>
      <IsInsideModalContext value>
        <Portal.Host>{children}</Portal.Host>
      </IsInsideModalContext>
    </Modal>
  );
}

function NestedModal({ children }: PropsWithChildren): ReactElement {
  // A field in the covered layer would otherwise keep the keyboard open.
  useEffect(() => Keyboard.dismiss(), []);
  return <Portal>{children}</Portal>;
}

/** A Modal that presents at most one view controller: a nested one renders above the content of the outermost. */
export function IosModal({ children, 'aria-hidden': isHidden, ...modalProps }: ModalProps): ReactElement {
  const isNested = use(IsInsideModalContext);
  const content = (
    <View aria-hidden={isHidden} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
  return isNested ? <NestedModal>{content}</NestedModal> : <RootModal {...modalProps}>{content}</RootModal>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
