import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { hideToast } from './Toast';

/** Keeps a focused field and the line below it clear of the footer that rides on the keyboard. */
const FOCUSED_FIELD_CLEARANCE = size.control * 2 + spacing.xxl;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  // A toast from the previous screen would cover the upper button of a two-button footer.
  useEffect(() => hideToast(), []);
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
