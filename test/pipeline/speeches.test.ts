import { describe, expect, it } from 'vitest';
import { buildSampleLines, formatLines } from './sampleChapter';

const getScript = (texts, speeches) => formatLines(buildSampleLines(texts, { speeches }));

describe('speeches', () => {
  it('splits a verse between its speakers and removes their outer marks', () => {
    expect(getScript(['Ann said, “Come.” Ben said, “No.”'], '1 Come | ann\n1 No | ben')).toEqual([
      'narrator: Ann said,',
      'ann: Come.',
      'narrator: Ben said,',
      'ben: No.',
    ]);
  });

  it('keeps a nested quotation with the outer speaker', () => {
    expect(getScript(['“Say, ‘He says, “Go.”’”'], '1 Say | ann')).toEqual(['ann: Say, ‘He says, “Go.”’']);
  });

  it('treats a mark repeated at a paragraph as the same speech', () => {
    expect(getScript(['“First.', '¶“Second.” She left.'], '1 First | ann')).toEqual([
      'ann: First.',
      'ann: Second.',
      'narrator: She left.',
    ]);
  });

  it('keeps an inner closing mark when the speech runs into the next chapter', () => {
    expect(getScript(['“He told me, “Go.”'], '1 He told | ann')).toEqual(['ann: He told me, “Go.”']);
  });

  it('leaves a quoted name in the narration', () => {
    expect(getScript(['He called it “home”, and stayed.'], '1 home | narrator')).toEqual([
      'narrator: He called it “home”, and stayed.',
    ]);
  });

  it('gives unmarked verses, with their inner quotations, to the speaker of an explicit row', () => {
    expect(getScript(['I told you, “Go.”', 'You went.', 'She sat.'], '1-2 I told ... | ann')).toEqual([
      'ann: I told you, “Go.”',
      'ann: You went.',
      'narrator: She sat.',
    ]);
  });

  it('ends a speech that lacks its closing mark at the closing words', () => {
    expect(getScript(['“Go now. And he went.'], '1 Go ... now | ann')).toEqual([
      'ann: Go now.',
      'narrator: And he went.',
    ]);
  });

  it('removes a closing mark that the source misplaces after the narration', () => {
    expect(getScript(['“Go now. And he went.”'], '1 Go ... now | ann\n1 And he ... | narrator')).toEqual([
      'ann: Go now.',
      'narrator: And he went.',
    ]);
  });

  it('removes single marks around a response', () => {
    expect(getScript(['All say, ‘Amen.’'], '1 Amen ... | all')).toEqual(['narrator: All say,', 'all: Amen.']);
  });

  it('gives narration to the storyteller', () => {
    expect(formatLines(buildSampleLines(['A book.', 'I walked.'], { storyteller: '2 | ann' }))).toEqual([
      'narrator: A book.',
      'ann: I walked.',
    ]);
  });

  it('reads joint speakers, label and direction', () => {
    const [line] = buildSampleLines(['“We agree.”'], { speeches: '1 We agree | ann+ben as Annie | gladly' });
    expect(line).toMatchObject({ roleId: 'ann', withRoleIds: ['ben'], label: 'Annie', direction: 'gladly' });
  });

  it('names the verse of a speech with no speaker', () => {
    expect(() => getScript(['“Come.”', 'He said, “No.”'], '1 Come | ann')).toThrow(/^TST 1:2: .*has no speaker/);
  });

  it('names the verse of a row that matches no speech', () => {
    expect(() => getScript(['“Come.”', 'He came.'], '1 Come | ann\n2 He came | ben')).toThrow(
      /^TST 1:2: no speech opens/,
    );
  });

  it('names the verse of a closing mark with no opening mark', () => {
    expect(() => getScript(['She sat.', 'Come here.”'], '')).toThrow(/^TST 1:2: a closing quotation mark/);
  });
});
