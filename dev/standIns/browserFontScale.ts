import { Dimensions, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;
const SCALED_ATTRIBUTE = 'data-font-scaled';
/** react-native-web sets `dir` on each outermost Text and on each TextInput. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

const OBSERVED_CHANGES = {
  subtree: true,
  childList: true,
  characterData: true,
  attributeFilter: ['style'],
};

export const FONT_SCALE_STYLE_RULE = `[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the font scaling props, so they are read from React's tree. */
function findTextProp<Name extends keyof TextProps>(element: Element, name: Name): TextProps[Name] {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
  return fiber?.memoizedProps?.[name];
}

function getElementScale(element: Element, fontScale: number): number {
  if (findTextProp(element, 'allowFontScaling') === false) return 1;
  return Math.min(fontScale, findTextProp(element, 'maxFontSizeMultiplier') || Infinity);
}

function shrinkToFit(element: HTMLElement): void {
  // scrollWidth is rounded, and a fraction of a pixel is enough for an ellipsis.
  const content = document.createRange();
  content.selectNodeContents(element);
  let fontSize = parseFloat(getComputedStyle(element).fontSize);
  while (
    content.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.01 &&
    fontSize > 1
  ) {
    element.style.setProperty('--scaled-font-size', `${--fontSize}px`);
  }
}

function scaleText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  if (fontScale === 1) return;

  // Every size is read before any is written, because a nested Text inherits its parent's.
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = getElementScale(element, fontScale);
    const scaledLineHeight = lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', scaledLineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
  elements.filter((element) => findTextProp(element, 'adjustsFontSizeToFit')).forEach(shrinkToFit);
}

/**
 * Treats the browser's font size as the phone's text size setting, which react-native-web ignores:
 * 32 px is 200%. The setting is read at launch and whenever the window is resized.
 */
export function followBrowserFontSize(): void {
  let fontScale = 1;
  const observer = new MutationObserver(() => {
    scaleText(fontScale);
    // Drops the records of the styles that scaleText has just written.
    observer.takeRecords();
  });

  function updateFontScale(): void {
    const { fontSize } = getComputedStyle(document.documentElement);
    fontScale = parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
    // This listener is the first, so `useWindowDimensions` receives the changed object.
    Object.assign(Dimensions.get('window'), { fontScale });
    scaleText(fontScale);
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, OBSERVED_CHANGES);
  }

  updateFontScale();
  Dimensions.addEventListener('change', updateFontScale);
}
