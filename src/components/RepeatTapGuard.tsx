import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const GUARD_DURATION_MS = 450;

interface RepeatTapGuardProps {
  /** Changes whenever `children` take the position of another button. */
  trigger: string;
  children: ReactNode;
}

/** Briefly lets touches pass through, so that a tap aimed at another button does not land here. */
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
    <View
      style={{ alignSelf: 'stretch', pointerEvents: settledTrigger === trigger ? 'auto' : 'none' }}
    >
      {children}
    </View>
  );
}
