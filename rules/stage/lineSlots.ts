export type SlotIndex = 0 | 1;

/** A double buffer of lines: one slot is shown, and the other is rendered out of sight. */
export interface LineSlots {
  /** The script position that each slot holds, or null for none. */
  positions: Record<SlotIndex, number | null>;
  shownIndex: SlotIndex;
}

function getHiddenIndex({ shownIndex }: LineSlots): SlotIndex {
  return shownIndex === 0 ? 1 : 0;
}

export function createLineSlots(position: number): LineSlots {
  return { positions: { 0: position, 1: null }, shownIndex: 0 };
}

/** Either swaps the slots or replaces the shown line, never both: a swap reaches the screen sooner than a render. */
export function showPosition(slots: LineSlots, position: number): LineSlots {
  const hiddenIndex = getHiddenIndex(slots);
  if (slots.positions[hiddenIndex] === position) return { ...slots, shownIndex: hiddenIndex };
  return { ...slots, positions: { ...slots.positions, [slots.shownIndex]: position } };
}

/** Puts `position` in the hidden slot. */
export function preloadPosition(slots: LineSlots, position: number | null): LineSlots {
  return { ...slots, positions: { ...slots.positions, [getHiddenIndex(slots)]: position } };
}
