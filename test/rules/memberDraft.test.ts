import { expect, test } from 'vitest';
import { createMemberDraft } from '../../rules/memberDraft';

test.each(['color', 'avatar'])('twelve consecutive drafts each have a different %s', (field) => {
  const members = [];
  while (members.length < 12) members.push(createMemberDraft(members));
  expect(new Set(members.map((member) => member[field])).size).toBe(12);
});
