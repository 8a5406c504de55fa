interface StyleSheetCopy {
  element: HTMLStyleElement;
  ruleCount: number;
}

/**
 * Copies this document's CSS rules, font faces included, into `targetWindow` until that window closes.
 * react-native-web inserts rules through the CSSOM, which no observer reports, so the rule counts are
 * compared before each frame.
 */
export function mirrorStyleSheets(targetWindow: Window): void {
  const copies = new Map<CSSStyleSheet, StyleSheetCopy>();

  function createCopy(sheet: CSSStyleSheet): StyleSheetCopy {
    const copy = { element: targetWindow.document.createElement('style'), ruleCount: 0 };
    targetWindow.document.head.append(copy.element);
    copies.set(sheet, copy);
    return copy;
  }

  function updateCopies(): void {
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
    targetWindow.requestAnimationFrame(updateCopies);
  }

  updateCopies();
}
