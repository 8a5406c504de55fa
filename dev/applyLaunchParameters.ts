import { createServices } from '../services/createServices';
import type { Adapters } from '../types/adapters';
import { seedHeavyFamily } from './sampleFamilies/heavyFamily';
import { SAMPLE_FAMILIES } from './sampleFamilies/samples';
import { seedSampleFamily } from './sampleFamilies/seedSampleFamily';

/** Reads a query parameter and removes it from the address, so that a reload does not apply it again. */
export function takeParameter(name: string): string | null {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(window.history.state, '', url);
  return value;
}

/** Applies `?sample=tannous`, `?books=EXO,TOB` and `?textScale=2` before the app starts. */
export async function applyLaunchParameters(adapters: Adapters): Promise<void> {
  const [sampleName, books, textScale] = ['sample', 'books', 'textScale'].map(takeParameter);
  if (sampleName === 'heavy') {
    await seedHeavyFamily(adapters);
  } else if (sampleName !== null) {
    if (!(sampleName in SAMPLE_FAMILIES)) {
      throw new Error(
        `sample must be one of heavy, ${Object.keys(SAMPLE_FAMILIES).join(', ')}; received "${sampleName}"`,
      );
    }
    const sample = SAMPLE_FAMILIES[sampleName as keyof typeof SAMPLE_FAMILIES];
    const readings = takeParameter('readings');
    await seedSampleFamily(adapters, readings === null ? sample : { ...sample, readings: JSON.parse(readings) });
  }
  if (books === null && textScale === null) return;

  const services = await createServices(adapters);
  try {
    if (textScale !== null) await services.settings.updateSettings({ textScale: Number(textScale) });
    for (const bookId of books?.split(',') ?? []) {
      const errorCode = await services.library.installBook(bookId);
      if (errorCode) throw new Error(`Installing ${bookId} failed: ${errorCode}`);
    }
  } finally {
    await services.close();
  }
}
