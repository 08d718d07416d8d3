import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const GUARD_DURATION_MS = 450;

interface RepeatTapGuardProps {
  /** Changes whenever `children` take the position of another button. */
  trigger: string;
  children: ReactNode;
}

/** Briefly ignores touches, so that a double tap on the previous button does not press this one. */
export function RepeatTapGuard({ trigger, children }: RepeatTapGuardProps): ReactElement {
  const [settledTrigger, setSettledTrigger] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledTrigger(trigger), GUARD_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setSettledTrigger(null);
    };
  }, [trigger]);
  return (
    <View style={{ pointerEvents: settledTrigger === trigger ? 'auto' : 'none' }}>{children}</View>
  );
}
