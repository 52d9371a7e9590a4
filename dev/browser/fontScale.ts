import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Imitates the system text size, which react-native-web ignores. Lasts until the window resizes. */
export function simulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = findTextProps(element);
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? 1) : 1;
      element.style.zoom = String(scale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}

/** The scaling props never reach the DOM, so they are read from React's tree. */
function findTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber = entry?.[1] as Fiber | null | undefined;
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}
