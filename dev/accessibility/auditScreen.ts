import { getComponentProps } from './getComponentProps';

const MIN_TARGET_SIZE = 44;
const MAX_QUOTED_LENGTH = 40;
const IMPLICIT_ROLE_SELECTOR = 'a[href], button, input, textarea';
// react-native-web traps a modal's focus between two presentational elements.
const CONTROL_SELECTOR = `${IMPLICIT_ROLE_SELECTOR}, [tabindex="0"]:not([role="presentation"], [role="none"])`;
// Icons are characters of the Private Use Areas.
const ICON_PATTERN = /\p{Private_Use}/gu;

function isExposed(element: HTMLElement): boolean {
  return (
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) && !element.closest('[aria-hidden="true"], [inert]')
  );
}

function getLabel(element: HTMLElement): string {
  const label = element.ariaLabel ?? element.textContent;
  return label.replace(ICON_PATTERN, '').trim();
}

function describeElement(element: HTMLElement): string {
  const { x, y } = element.getBoundingClientRect();
  const label = getLabel(element).slice(0, MAX_QUOTED_LENGTH);
  return `"${label}" at ${Math.round(x)},${Math.round(y)}`;
}

function auditControl(element: HTMLElement): string[] {
  if (
    !element.matches(CONTROL_SELECTOR) &&
    !getComponentProps(element).onClick
  ) {
    return [];
  }
  // Unlike a client rectangle, these ignore the transform of a press.
  const { offsetWidth, offsetHeight } = element;
  const hasRole = !!element.role || element.matches(IMPLICIT_ROLE_SELECTOR);
  return [
    !hasRole && 'has no role',
    !getLabel(element) && 'has no label',
    Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE &&
      `is ${offsetWidth} × ${offsetHeight} points`,
  ]
    .filter(Boolean)
    .map(fault => `control ${describeElement(element)} ${fault}`);
}

/** A horizontal list or an ellipsis hides text on purpose. */
function hidesTextOnPurpose(element: HTMLElement | null): boolean {
  if (!element) {
    return false;
  }
  const { overflowX, textOverflow } = getComputedStyle(element);
  const isTruncated =
    textOverflow === 'ellipsis' &&
    element.getBoundingClientRect().right <= window.innerWidth;
  return (
    isTruncated ||
    overflowX === 'auto' ||
    hidesTextOnPurpose(element.parentElement)
  );
}

function auditText(element: HTMLElement): string[] {
  const range = document.createRange();
  const overflows = Array.from(element.childNodes).some(node => {
    if (!(node instanceof Text)) {
      return false;
    }
    range.selectNodeContents(node);
    const { left, right } = range.getBoundingClientRect();
    return left < -1 || right > window.innerWidth + 1;
  });
  return overflows && !hidesTextOnPurpose(element)
    ? [`text ${describeElement(element)} overflows the screen`]
    : [];
}

/**
 * Describes each control on the current screen that lacks a role, a label or a
 * 44-point target, and each text that overflows the screen sideways.
 */
export function auditScreen(): string[] {
  return Array.from(document.body.querySelectorAll('*'))
    .filter(element => element instanceof HTMLElement)
    .filter(isExposed)
    .flatMap(element => [...auditControl(element), ...auditText(element)]);
}
