import { useEffect, useEffectEvent } from 'react';

/** Elements that use the keyboard themselves. */
const EDITING_SELECTOR = 'input, textarea, select, [role="dialog"], [aria-modal="true"]';
/** Space presses these. */
const PRESSABLE_SELECTOR = 'button, [role="button"], [role="tab"], [role="checkbox"]';

/** `handlers` are keyed by `KeyboardEvent.key` in lower case. */
export function useKeyboardShortcuts(
  handlers: Partial<Record<string, (event: KeyboardEvent) => void>>,
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key.toLowerCase()];
    const target = event.target as Element;
    if (!handler || event.ctrlKey || event.metaKey || event.altKey || target.closest(EDITING_SELECTOR))
      return;
    if (event.key === ' ' && target.closest(PRESSABLE_SELECTOR)) return;
    event.preventDefault();
    handler(event);
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
