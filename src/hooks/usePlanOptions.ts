import {
  EMPTY_PLAN_OPTIONS,
  type PlanOptions,
} from '~/domain/warDecks/planOptions';
import {useWarDecksStore} from '~/store/warDecksStore';

/** The locks and exclusions that are stored for `playerTag`, and their setter. */
export function usePlanOptions(
  playerTag: string,
): [PlanOptions, (options: PlanOptions) => void] {
  const options = useWarDecksStore(state => state.planOptionsByTag[playerTag]);
  const setPlanOptions = useWarDecksStore(state => state.setPlanOptions);
  return [
    options ?? EMPTY_PLAN_OPTIONS,
    newOptions => setPlanOptions(playerTag, newOptions),
  ];
}
