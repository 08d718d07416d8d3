import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationMs, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Banner } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTRY_OFFSET = 120;

interface SheetProps {
  title: string;
  onClose(): void;
  /** When true, closing first asks whether to discard the changes. */
  hasChanges?: boolean;
  /** Shown above the footer, since a toast would appear behind the sheet. */
  error?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  onClose,
  hasChanges = false,
  error,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = (): void => (hasChanges ? setIsConfirmingDiscard(true) : onClose());

  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, { duration: durationMs.base })), [offset]);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Overlay onClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, position]}
        >
          <View style={styles.header}>
            <Text accessibilityRole="header" variant="title" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={`Close ${title}`} onPress={requestClose} isPlain />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>
            {error !== undefined && <Banner tone="danger" message={error} />}
            {isConfirmingDiscard ? (
              <>
                <Banner message="You have a change that isn’t saved." />
                <View style={styles.buttonRow}>
                  <Button label="Discard" variant="neutral" onPress={onClose} style={styles.grow} />
                  <Button
                    label="Keep editing"
                    onPress={() => setIsConfirmingDiscard(false)}
                    style={styles.grow}
                  />
                </View>
              </>
            ) : (
              footer
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
