interface StyleSheetCopy {
  element: HTMLStyleElement;
  ruleCount: number;
}

/** Returns a function that copies this document's new CSS rules, font faces included, into `targetWindow`. */
export function createStyleSheetMirror(targetWindow: Window): () => void {
  const copies = new Map<CSSStyleSheet, StyleSheetCopy>();

  function createCopy(sheet: CSSStyleSheet): StyleSheetCopy {
    const copy = { element: targetWindow.document.createElement('style'), ruleCount: 0 };
    targetWindow.document.head.append(copy.element);
    copies.set(sheet, copy);
    return copy;
  }

  return function updateCopies(): void {
    const sheets = Array.from(document.styleSheets);
    for (const sheet of sheets) {
      const copy = copies.get(sheet) ?? createCopy(sheet);
      if (copy.ruleCount === sheet.cssRules.length) continue;
      copy.element.textContent = Array.from(sheet.cssRules, (rule) => rule.cssText).join('\n');
      copy.ruleCount = sheet.cssRules.length;
    }
    for (const [sheet, copy] of copies) {
      if (sheets.includes(sheet)) continue;
      copy.element.remove();
      copies.delete(sheet);
    }
  };
}
