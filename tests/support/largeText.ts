import { FONT_SIZES } from '../../src/constants/typography';

/**
 * Emulates a phone's 200% text size for the text now on the page. The browser has no such setting, so this applies
 * each element's `maxFontSizeMultiplier`, which it reads from the React tree, as a phone would.
 */
export function enlargeText(page) {
  return page.evaluate(
    (fontSizes) => {
      for (const [name, [fontSize, lineHeight]] of Object.entries(fontSizes)) {
        for (const element of document.querySelectorAll(`.text-${name}`)) {
          let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
          while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
          const scale = fiber?.memoizedProps.maxFontSizeMultiplier ?? 2;
          element.style.fontSize = `calc(${fontSize} * ${scale})`;
          element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        }
      }
    },
    { ...FONT_SIZES, input: FONT_SIZES.body },
  );
}
