import { Dimensions, type TextProps } from 'react-native';

/** The elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';
const MIN_FITTED_FONT_SIZE = 4;

const SCALING_RULE = `[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the scaling props before the DOM, so they are read from the components above `element`. */
function findTextProp<Name extends keyof TextProps>(element: HTMLElement, name: Name): TextProps[Name] {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  if (!fiberEntry) throw new Error(`The ${element.tagName} element has no React fiber.`);
  for (let fiber = fiberEntry[1] as Fiber | null; fiber !== null; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
  }
  return undefined;
}

function getScaledFont(element: HTMLElement, fontScale: number): { fontSize: number; lineHeight: string } {
  const maxScale = findTextProp(element, 'maxFontSizeMultiplier') ?? Infinity;
  const scale = findTextProp(element, 'allowFontScaling') === false ? 1 : Math.min(fontScale, maxScale);
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    fontSize: parseFloat(fontSize) * scale,
    lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
  };
}

function shrinkToFit(element: HTMLElement): void {
  let fontSize = parseFloat(getComputedStyle(element).fontSize);
  while (element.scrollWidth > element.clientWidth && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize -= 0.5;
    element.style.setProperty('--scaled-font-size', `${fontSize}px`);
  }
}

function scaleTexts(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute('data-scaled');
  const fonts = elements.map((element) => ({ element, ...getScaledFont(element, fontScale) }));
  for (const { element, fontSize, lineHeight } of fonts) {
    element.style.setProperty('--scaled-font-size', `${fontSize}px`);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.setAttribute('data-scaled', '');
  }
  for (const element of elements) if (findTextProp(element, 'adjustsFontSizeToFit')) shrinkToFit(element);
}

/** Scales the font size and line height of present and future text, as a phone's text size does. Boxes keep their size. */
export function applyFontScale(fontScale: number): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: SCALING_RULE }));
  // In a browser, Dimensions.set throws and the font scale is always 1.
  Object.assign(Dimensions.get('window'), { fontScale });
  scaleTexts(fontScale);
  new MutationObserver(() => scaleTexts(fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
