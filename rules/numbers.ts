/** `min` takes precedence when it is above `max`. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}
