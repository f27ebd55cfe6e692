import { z } from 'zod';
import { MAX_QUERY_CHARACTERS } from '../rules/search';
import type { Calls } from './call';
import { optionalText, pageOf } from './fields';
import { KnownPerson } from './people';

export const searchCalls = {
  'GET /people': {
    summary: 'Pick a person: the best matches for a name or handle or, with no words, the people whom you follow',
    access: 'member',
    query: z.object({ q: optionalText('The search', MAX_QUERY_CHARACTERS).default('') }),
    reply: pageOf(KnownPerson),
  },
} satisfies Calls;
