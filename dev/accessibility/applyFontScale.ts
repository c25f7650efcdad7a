import { Dimensions } from 'react-native';

import { getComponentProps } from './getComponentProps';

function getTextScale(element: HTMLElement, fontScale: number): number {
  const { allowFontScaling, maxFontSizeMultiplier } =
    getComponentProps(element);
  return allowFontScaling === false
    ? 1
    : Math.min(fontScale, Number(maxFontSizeMultiplier) || Infinity);
}

/** public/phone.css applies the variables, so React's own styles stay intact. */
function scaleText(element: HTMLElement, fontScale: number): void {
  const { style } = element;
  const scale = getTextScale(element, fontScale);
  const multiply = (length: string) =>
    length ? `${parseFloat(length) * scale}px` : 'normal';
  style.setProperty('--scaled-font-size', multiply(style.fontSize));
  style.setProperty('--scaled-line-height', multiply(style.lineHeight));
}

/** Approximates a phone's text size setting. Call it before the first render. */
export function applyFontScale(fontScale: number): void {
  // react-native-web always reports 1, and has no setter in a browser.
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[style*="font-size"]')
      .forEach(element => scaleText(element, fontScale));
    observer.takeRecords();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
