import { describe, expect, it } from 'vitest';
import { parseSwordExport } from '../../pipeline/source/swordSource';

const parseEntries = (...entries) =>
  parseSwordExport(entries.map((osis, index) => `$$$Sample 1:${index + 1}\n${osis}\n`).join(''), 'Sample');

describe('parseSwordExport', () => {
  it('keeps two words apart when a footnote was their only separator', () => {
    expect(parseEntries('one<note>A note.</note>two')[0].segments[0].text).toBe('one two');
  });

  it('adds no space before punctuation that follows a footnote', () => {
    expect(parseEntries('one<note>A note.</note>, two')[0].segments[0].text).toBe('one, two');
  });

  it('merges an empty verse into the one before', () => {
    expect(parseEntries('one', '', 'three')).toMatchObject([
      { verse: 1, lastVerse: 2 },
      { verse: 3, lastVerse: 3 },
    ]);
  });

  it('starts a segment at each line of poetry', () => {
    const [verse] = parseEntries(
      'He sang, <l level="1" sID="a"/>first<l eID="a"/> <l level="2" sID="b"/>second<l eID="b"/>',
    );
    expect(verse.segments.map((segment) => segment.start)).toEqual(['paragraph', 'poetryLine', 'poetryLine']);
  });
});
