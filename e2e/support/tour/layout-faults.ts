/** Runs in the page. Names what sticks out of the window or its card, and the controls that are too small for a thumb. */
export function findLayoutFaults() {
  const TARGET = 44;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const describe = (element: Element) =>
    `“${(element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 40)}”`;

  /** The box that cuts the element off, unless that one scrolls sideways or ends its text with an ellipsis. */
  function limitsOf(element: Element): { left: number; right: number } | undefined {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, textOverflow } = getComputedStyle(parent);
      if ((overflowX === 'auto' && overflowY === 'hidden') || textOverflow === 'ellipsis') return undefined;
      if (overflowX !== 'visible') return parent.getBoundingClientRect();
    }
    return { left: 0, right: document.documentElement.clientWidth };
  }

  const faults = new Set<string>();
  for (const element of document.body.querySelectorAll('*')) {
    const isControl = element.matches(CONTROLS);
    const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    if (!(isControl || hasText) || !element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      continue;
    const box = element.getBoundingClientRect();
    const limits = limitsOf(element);
    if (limits && box.width > 0 && (box.left < limits.left - 1 || box.right > limits.right + 1))
      faults.add(`${describe(element)} is cut off at the side`);

    const { display, position } = getComputedStyle(element);
    const isInSentence = display === 'inline';
    const isInFlow = !isInSentence && position !== 'absolute';
    if (hasText && isInFlow && box.width > element.parentElement!.getBoundingClientRect().width + 1)
      faults.add(`${describe(element)} spills out of its place`);

    const target = (element.closest('label') ?? element).getBoundingClientRect();
    if (isControl && !isInSentence && Math.round(Math.min(target.width, target.height)) < TARGET)
      faults.add(`${describe(element)} is a target of ${Math.round(target.width)} by ${Math.round(target.height)}`);
  }
  return [...faults];
}
