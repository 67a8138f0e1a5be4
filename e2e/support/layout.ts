// These functions run inside the page, so each has to stand alone.

/** Changes whenever anything moves, resizes, fades or finishes loading. */
export function layoutSignature(): string {
  const boxes = [...document.body.querySelectorAll("*")].map((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [x, y, width, height, getComputedStyle(element).opacity];
  });
  return JSON.stringify([document.fonts.status, [...document.images].map((image) => image.complete), boxes]);
}

/** How much taller the window must be to show all that scrolls in the frontmost view. */
export function hiddenHeight(): number {
  const heights = [...document.body.querySelectorAll("*")]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    })
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...heights);
}

/**
 * Returns a style sheet that scales text as a phone's text-size setting does; react-native-web sets sizes
 * in pixels, which ignore the browser's. As on a phone, icons and drawings keep their size.
 * `data-max-text-scale` stands for `maxFontSizeMultiplier`, which leaves no trace in the page.
 */
export function largeTextStyles(scale: number): string {
  const rules = [...document.body.querySelectorAll("*")].map((element, index) => {
    element.setAttribute("data-text-index", String(index));
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isPicture = element instanceof SVGElement || /material-?community/i.test(fontFamily);
    const cap = element.closest("[data-max-text-scale]")?.getAttribute("data-max-text-scale") ?? scale;
    const factor = isPicture ? 1 : Math.min(scale, Number(cap));
    const height = lineHeight === "normal" ? lineHeight : `${parseFloat(lineHeight) * factor}px`;
    return `[data-text-index="${index}"] { font-size: ${parseFloat(fontSize) * factor}px !important; line-height: ${height} !important }`;
  });
  return rules.join("\n");
}

/** Lists the texts with a word that is cut off, or that sticks out of its card, button or the window. */
export function clippedTexts(): string[] {
  function isShown(element: Element): boolean {
    // Navigators keep the screens behind the front one in the page, hidden only from screen readers.
    const hidden = element.closest('[aria-hidden="true"], [inert]');
    const isBehind = hidden !== null && hidden.clientWidth >= document.documentElement.clientWidth;
    return !isBehind && element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  }

  function fits(word: DOMRect, parent: Element): boolean {
    // A font's box is taller than its letters.
    const slack = word.height / 4;
    let scrollsAcross = false;
    let scrollsDown = false;
    for (let element: Element | null = parent; element; element = element.parentElement) {
      const { display, overflowX, overflowY, backgroundColor } = getComputedStyle(element);
      if (display === "contents") continue;
      scrollsAcross ||= /auto|scroll/.test(overflowX);
      scrollsDown ||= /auto|scroll/.test(overflowY);
      const hasEdge = backgroundColor !== "rgba(0, 0, 0, 0)" || element === document.body;
      const box = element.getBoundingClientRect();
      const outAcross = word.left < box.left - 1 || word.right > box.right + 1;
      const outDown = word.top < box.top - slack || word.bottom > box.bottom + slack;
      if (outAcross && !scrollsAcross && (hasEdge || overflowX !== "visible")) return false;
      if (outDown && !scrollsDown && (hasEdge || overflowY !== "visible")) return false;
    }
    return true;
  }

  function wordBoxes(node: Node): DOMRect[] {
    return [...(node.textContent ?? "").matchAll(/\S+/g)].flatMap((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()];
    });
  }

  const clipped = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (parent && isShown(parent) && !wordBoxes(node).every((word) => fits(word, parent))) {
      clipped.add(parent.textContent ?? "");
    }
  }
  return [...clipped];
}
