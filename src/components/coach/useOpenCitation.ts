import type {CoachRecord} from '~/api/schema';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {countBattles} from './coachLabels';

export type Citation =
  CoachRecord | {battleIds: string[]; battleCount?: number};

/** The returned function lists the battles behind the claim named `title`. */
export function useOpenCitation(): (title: string, citation: Citation) => void {
  const navigation = useAppNavigation();
  return (title, citation) =>
    navigation.push('CoachBattles', {
      title,
      battleIds: citation.battleIds,
      battleCount:
        'wins' in citation ? countBattles(citation) : citation.battleCount,
    });
}
