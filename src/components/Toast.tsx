import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radius, size, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { LabeledAction } from './Banner';
import { Icon, type IconName } from './Icon';
import { RepeatTapGuard } from './RepeatTapGuard';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the list's bottom bar and every single-button footer. */
const BOTTOM_CLEARANCE = 76;
const VISIBILITY_MS = 6000;

interface ToastContent {
  message: string;
  icon?: IconName;
  action?: LabeledAction;
}

export function showToast(content: ToastContent): void {
  ToastMessage.show({ type: 'message', props: content });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  ToastMessage.hide();
}

export function showErrorToast(message: string): void {
  showToast({ message, icon: 'alert-circle' });
}

function ToastBody({ isVisible, hide, props }: ToastConfigParams<ToastContent>): ReactElement {
  const styles = useStyles();
  const { message, icon = 'check-circle', action } = props;
  // The toast slides across the footer's button on its way in and out.
  return (
    <RepeatTapGuard trigger={`${isVisible} ${message}`}>
      <View aria-hidden={!isVisible} style={styles.toast}>
        <Icon name={icon} size={20} color="onToast" />
        <Text color="onToast" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            role="button"
            label={action.label}
            disabled={!isVisible}
            onPress={() => {
              hide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </RepeatTapGuard>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: (params) => <ToastBody {...params} />,
  // The library mounts its `success` type, off screen, until the first toast is shown.
  success: () => null,
};

export function ToastHost(): ReactElement {
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_CLEARANCE}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },

  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'flex-end' },
}));
