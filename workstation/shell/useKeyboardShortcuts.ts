import { useWindowEvent } from './useWindowEvent';

/** Elements that use the keyboard themselves. */
const EDITING_SELECTOR = 'input:not([type="range"]), textarea, select, [role="dialog"], [aria-modal="true"]';
/** React Native Web presses these with Enter only, where a keyboard user expects Space too. */
const TOGGLE_SELECTOR = '[role="checkbox"], [role="radio"], [role="tab"][aria-selected="false"]';
const BUTTON_SELECTOR = 'button, [role="button"]';

/** `handlers` are keyed by `KeyboardEvent.key` in lower case. */
export function useKeyboardShortcuts(
  handlers: Partial<Record<string, (event: KeyboardEvent) => void>>,
): void {
  useWindowEvent('keydown', (event) => {
    const handler = handlers[event.key.toLowerCase()];
    const target = event.target as Element;
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (!handler || hasModifier || event.defaultPrevented || target.closest(EDITING_SELECTOR)) return;
    if (event.key === ' ' && target.matches(`${BUTTON_SELECTOR}, ${TOGGLE_SELECTOR}`)) return;
    event.preventDefault();
    handler(event);
  });
}

/** Lets Space press the focused checkbox, radio button or tab. */
export function useSpaceActivation(): void {
  useWindowEvent('keydown', (event) => {
    const target = event.target as HTMLElement;
    if (event.key !== ' ' || !target.matches(TOGGLE_SELECTOR)) return;
    event.preventDefault();
    if (!event.repeat) target.click();
  });
}
