import { deepDiveSchema, type DeepDive, type DeepDiveRequest } from '@core/premiumGeneration';
import { Collection, useRecords } from './collection';

export const deepDives = new Collection('deepDive', deepDiveSchema);

export function useDeepDive({ storyId, lemma, sentence }: DeepDiveRequest): DeepDive | undefined {
  return useRecords(deepDives).find(
    stored => stored.storyId === storyId && stored.lemma === lemma && stored.sentence === sentence,
  );
}
