const MAX_HISTORY_LENGTH = 8;
/** A dialog follows its screen in the document, and a nested dialog follows its parent. */
const SCOPE_SELECTOR = 'main, [aria-modal]';

function isVisible(element: Element): boolean {
  return element.checkVisibility({ visibilityProperty: true });
}

function canRegainFocus(element: HTMLElement): boolean {
  return isVisible(element) && element.ariaDisabled !== 'true';
}

/**
 * react-native-web adds `disabled` to a button with `aria-disabled`, and the browser then blurs it.
 * Without that attribute it is focusable, is still spoken as disabled, and still ignores presses.
 */
function keepDisabledButtonFocused([{ target }]: MutationRecord[]): void {
  if (!(target instanceof HTMLButtonElement) || !target.disabled) return;
  target.disabled = false;
  target.focus({ preventScroll: true });
}

/**
 * A browser moves focus to the body when the focused element is hidden or removed, as in every
 * navigation. This moves it to the element that was last focused in the topmost screen or dialog,
 * or else to its heading, which a screen reader then speaks.
 */
export function startFocusRecovery(): () => void {
  const historyByScope = new WeakMap<Element, HTMLElement[]>();

  function recoverFocus(): void {
    const { activeElement, body } = document;
    if (activeElement !== null && activeElement !== body && isVisible(activeElement)) return;
    const scope = [...document.querySelectorAll(SCOPE_SELECTOR)].findLast(isVisible);
    if (scope === undefined) return;
    const heading = scope.querySelector<HTMLElement>('h1, h2');
    heading?.setAttribute('tabindex', '-1');
    const target = historyByScope.get(scope)?.find(canRegainFocus) ?? heading;
    target?.focus({ preventScroll: true });
  }

  // Hiding or removing an element resizes it to zero, whereas only some browsers dispatch `blur`.
  const sizeObserver = new ResizeObserver(() => requestAnimationFrame(recoverFocus));
  const disabledObserver = new MutationObserver(keepDisabledButtonFocused);

  function disconnectObservers(): void {
    sizeObserver.disconnect();
    disabledObserver.disconnect();
  }

  function addToHistory(element: HTMLElement): void {
    const scope = element.closest(SCOPE_SELECTOR);
    // Focusing a text field again would open the on-screen keyboard.
    if (scope === null || element instanceof HTMLInputElement) return;
    const history = new Set([element, ...(historyByScope.get(scope) ?? [])]);
    historyByScope.set(scope, [...history].slice(0, MAX_HISTORY_LENGTH));
  }

  function handleFocus({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement)) return;
    addToHistory(target);
    disconnectObservers();
    sizeObserver.observe(target);
    disabledObserver.observe(target, { attributeFilter: ['disabled'] });
  }

  document.addEventListener('focusin', handleFocus);
  return () => {
    document.removeEventListener('focusin', handleFocus);
    disconnectObservers();
  };
}
