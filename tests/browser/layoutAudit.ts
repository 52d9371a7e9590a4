/** Runs in the page, so it must not refer to anything outside itself. */
export function findLayoutProblems(): string[] {
  const MIN_CONTRAST = 4.5;
  const MIN_TARGET_SIZE = 44;

  function blendColor(cssColor: string, background: number[]): number[] {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return [red, green, blue].map(
      (value, index) => value * alpha + background[index] * (1 - alpha),
    );
  }

  function getBackground(element: Element | null): number[] {
    if (element === null) return [255, 255, 255];
    return blendColor(
      getComputedStyle(element).backgroundColor,
      getBackground(element.parentElement),
    );
  }

  // WCAG 2 relative luminance.
  function getLuminance(color: number[]): number {
    const [red, green, blue] = color
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function getContrast(element: Element): number {
    const background = getBackground(element);
    const foreground = blendColor(getComputedStyle(element).color, background);
    const luminances = [foreground, background].map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  function selectVisible(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  }

  const problems = [];
  for (const element of selectVisible('div[dir=auto], h1[dir=auto]')) {
    const text = element.textContent.slice(0, 40);
    if (text === '') continue;
    if (getContrast(element) < MIN_CONTRAST) problems.push(`Low contrast: ${text}`);
    const isWiderThanBox = element.scrollWidth > element.clientWidth + 1;
    const isOffScreen = element.getBoundingClientRect().right > innerWidth + 1;
    if (isWiderThanBox || isOffScreen) problems.push(`Clipped: ${text}`);
  }
  for (const control of selectVisible('[role=button], [role=radio], [role=switch]')) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE) {
      problems.push(`Small target: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return problems;
}
