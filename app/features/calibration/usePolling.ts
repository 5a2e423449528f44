import { useEffect, useEffectEvent, useState } from 'react';

/**
 * The latest result of `read`, which runs again `intervalMs` after each answer while `isEnabled`.
 * A rejection gives null: the session refuses queries while it is interrupted.
 */
export function usePolling<Value>(
  read: () => Promise<Value | null>,
  intervalMs: number,
  isEnabled: boolean,
): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  const readValue = useEffectEvent(read);

  useEffect(() => {
    if (!isEnabled) return;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function pollValue(): Promise<void> {
      const newValue = await readValue().catch(() => null);
      if (!isActive) return;
      setValue(newValue);
      timer = setTimeout(pollValue, intervalMs);
    }
    void pollValue();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [intervalMs, isEnabled]);

  return isEnabled ? value : null;
}
