import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { focusTracker } from '../../providers/focusTracker';
import { useServices } from '../../providers/ServicesContext';

interface FocusScopeProps extends ViewProps {
  /** Pass `false` to take the focus only if it was lost. */
  autoFocus?: boolean;
}

/** Takes the focus when it is shown, at the control that last had it, and gives it back when it goes. */
export function FocusScope({ autoFocus = true, style = styles.fill, ...viewProps }: FocusScopeProps): ReactElement {
  const { moveFocus } = useServices().adapters.accessibility;
  const isScreenFocused = useIsFocused();
  const viewRef = useRef<View>(null);
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (view && isScreenFocused) return focusTracker.activateScope({ view, autoFocus, moveFocus });
  }, [autoFocus, isScreenFocused, moveFocus]);
  return <View {...viewProps} ref={viewRef} style={style} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
