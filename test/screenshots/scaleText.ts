interface TextSizeProps {
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface Fiber {
  memoizedProps: TextSizeProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/**
 * Sizes all text as a phone with the text size setting `fontScale` does, and returns the function that undoes it.
 * It runs in the page, so it refers to nothing outside its body.
 */
export function scaleText(fontScale: number): () => void {
  // react-native-web drops both props, so they are read from the components that rendered the element.
  const getSizeProps = (element: HTMLElement): TextSizeProps => {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as Fiber | undefined;
    for (let owner = fiber?.return; owner && !owner.stateNode; owner = owner.return) {
      if (owner.memoizedProps?.maxFontSizeMultiplier) return owner.memoizedProps;
    }
    return {};
  };

  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea');
  const texts = Array.from(elements, (element) => {
    const { maxFontSizeMultiplier = Infinity, adjustsFontSizeToFit } = getSizeProps(element);
    const scale = Math.min(fontScale, maxFontSizeMultiplier);
    const computedStyle = getComputedStyle(element);
    return {
      element,
      adjustsFontSizeToFit,
      fontSize: parseFloat(computedStyle.fontSize) * scale,
      lineHeight: parseFloat(computedStyle.lineHeight) * scale,
      originalStyle: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
    };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    Object.assign(element.style, { fontSize: `${fontSize}px`, lineHeight: `${lineHeight}px` });
  }
  for (const { element, fontSize } of texts.filter((text) => text.adjustsFontSizeToFit)) {
    for (let size = fontSize; size > 4 && element.scrollWidth > element.clientWidth; size -= 0.5) {
      element.style.fontSize = `${size - 0.5}px`;
    }
  }
  return () => texts.forEach(({ element, originalStyle }) => Object.assign(element.style, originalStyle));
}
