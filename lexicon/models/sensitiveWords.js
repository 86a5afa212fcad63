// Text vectors carry prejudice, so words for groups of people are never related to a tag.
const SENSITIVE =
  /^(african|arab(s|ic|ian)?$|asian|autis|bisexual|blacks|caucasian|chinese|christians?$|cripple|disab|dyke|ethnic|fag|gays?$|gyps|handicap|hindu|hispanic|homo(s|p|$)|immigrant|indians?$|islam|japanese|jew(s|ish)?$|jihad|koreans?$|latin[oa]|lesbian|lgbt|mexican|migrant|muslim|negro|nigg|queer|raci(al|s)|refugee|retard|slave|slut|trann|trans(gender)?$|whites|whore|zionis)/;

export const isSensitive = (word) => SENSITIVE.test(word);
