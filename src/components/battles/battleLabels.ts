import type {BattlePartner, BattleResult, BattleRound} from '~/api/schema';
import {i18n} from '~/i18n/i18n';
import type {ColorName} from '~/theme';

export const COLOR_BY_RESULT: Record<BattleResult, ColorName> = {
  win: 'win',
  loss: 'loss',
  draw: 'textSecondary',
};

/** Green above zero, red below. */
export function getSignColor(value: number): ColorName {
  if (value === 0) {
    return 'textSecondary';
  }
  return value > 0 ? 'win' : 'loss';
}

export function getTeamName(
  name: string,
  partner: BattlePartner | null,
): string {
  return partner
    ? i18n.t('session.battle.team', {name, partnerName: partner.name})
    : name;
}

/** "2 – 1", the player's crowns first. */
export function formatCrowns({myCrowns, oppCrowns}: BattleRound): string {
  return i18n.t('session.battle.score', {myCrowns, oppCrowns});
}
