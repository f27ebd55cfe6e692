import type { RequestOf } from '@vouch/contract/api';
import { ASK_LIMITS, defaultOpenDays } from '@vouch/contract/rules/asks';
import { parseCoins, parsePrice } from '@vouch/contract/rules/coins';
import type { Parsed } from '@vouch/contract/rules/parsed';
import { parseDays } from '@vouch/contract/rules/time';
import { type Feed, findTopic } from '@vouch/contract/rules/topics';
import { useState } from 'react';
import { type FieldBinding, useForm } from '@/hooks/useForm';
import { anyText, optional } from '@/lib/field-rules';

export type NewAsk = RequestOf<'POST /asks'>['body'];

type TypedField = 'category' | 'area' | 'budget' | 'rewardCoins' | 'openDays';

/** The form as it was typed, which a draft can store. */
export type AskValues = Record<TypedField, string> & { isJob: boolean };

export interface AskForm {
  feed: Feed;
  values: AskValues;
  field: (name: TypedField) => FieldBinding;
  setIsJob: (isJob: boolean) => void;
  /** Undefined while the field cannot be read. */
  rewardCoins: number | undefined;
  openDays: number | undefined;
  hasReward: boolean;
  isUnsaved: boolean;
  /** Gives the request's body, or shows each problem beside its field and gives undefined. */
  read: (text: string) => NewAsk | undefined;
}

/** The fields that an Ask has beside its text and feed. */
export function useAskForm(feed: Feed, saved?: AskValues): AskForm {
  const [isJob, setIsJob] = useState(saved?.isJob ?? false);
  const rules = {
    category: (typed: string): Parsed<string> => {
      const value = findTopic(feed, typed);
      return value ? { value } : { problem: 'Pick a category.' };
    },
    area: anyText(ASK_LIMITS.areaCharacters),
    budget: optional(parsePrice),
    rewardCoins: (typed: string) => parseCoins(typed.trim() || '0'),
    openDays: (typed: string) => parseDays(typed, ASK_LIMITS.maxOpenDays),
  };
  // Until it is edited, the length follows the job switch.
  const form = useForm(rules, { initial: saved ?? { openDays: String(defaultOpenDays(isJob)) } });
  const rewardCoins = rules.rewardCoins(form.values.rewardCoins).value;

  function read(text: string): NewAsk | undefined {
    const clean = form.validate();
    return clean && { ...clean, text, feed, isJob, budget: clean.budget ? clean.budget / 100 : undefined };
  }

  return {
    feed,
    values: { ...form.values, isJob },
    field: form.field,
    setIsJob,
    rewardCoins,
    openDays: rules.openDays(form.values.openDays).value,
    hasReward: rewardCoins !== 0,
    isUnsaved: form.isUnsaved || isJob !== (saved?.isJob ?? false),
    read,
  };
}
