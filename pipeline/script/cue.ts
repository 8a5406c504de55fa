const PRONOUN = '(?:[Hh]e|[Ss]he|[Tt]hey|I|him|her|them|me|one another)';
const DETERMINER = '(?:(?:[Aa]ll )?(?:[Tt]he|[Hh]is|[Hh]er|[Tt]heir|[Mm]y)|[Aa]ll)';
const NAME = '(?!When|After|As|If)[A-Z][\\w-]+';
const NOUN = '[\\w’-]+';
const SIMPLE_PHRASE = `(?:${DETERMINER}(?: ${NOUN}){1,2}|${NAME}’s? ${NOUN}|${NAME}(?: ${DETERMINER} ${NOUN})?)`;
const PERSON = `(?:${PRONOUN}|${SIMPLE_PHRASE}(?: (?:of|and|and to) ${SIMPLE_PHRASE})*)`;
const SPEECH_VERB = '(?:also )?(?:said|answered|asked|replied|spoke|saying)(?: moreover| furthermore)?';

const CUE_PATTERN = new RegExp(
  `^(?:(?:Then|And|So|But|and) )?(?:${PERSON} )?${SPEECH_VERB}(?: (?:to )?${PERSON})?(?:,? (?:saying|and said(?: to ${PERSON})?))?[,:]$`,
);

/** True when `narration` only announces a speaker, so that leaving it unspoken loses nothing of the story. */
export const isBareSpeechTag = (narration: string): boolean => CUE_PATTERN.test(narration);
