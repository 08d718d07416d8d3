import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/useTheme';

interface OverlayProps {
  /** Called by the scrim, the Android back button and the screen reader's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * The modal layer of `Sheet` and `Dialog`, shown while it is mounted. Mount one at a time: iOS
 * cannot present a modal while another is being dismissed.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const colors = useColors();
  // A notification or a deep link can open another screen while the overlay is mounted.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A flattened view has no native view to receive the escape gesture. */}
      <View collapsable={false} style={styles.layer} onAccessibilityEscape={onClose}>
        <Pressable
          accessibilityRole="none"
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
