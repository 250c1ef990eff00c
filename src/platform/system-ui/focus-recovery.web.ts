const MAX_HISTORY_LENGTH = 8;
/** A dialog follows its screen in the document, and a nested dialog follows its parent. */
const SCOPE_SELECTOR = 'main, [aria-modal]';

function isVisible(element: Element): boolean {
  return element.checkVisibility({ visibilityProperty: true });
}

/** Only the latest element may be disabled: it regains focus when it is enabled. */
function canRegainFocus(element: HTMLElement, historyIndex: number): boolean {
  return isVisible(element) && (historyIndex === 0 || !element.matches(':disabled'));
}

/**
 * A browser moves focus to the body when the focused element is hidden, removed or disabled, as in
 * every navigation. This moves it to the element that was last focused in the topmost screen or
 * dialog, or else to its heading, which a screen reader then speaks.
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
  const disabledObserver = new MutationObserver(recoverFocus);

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
