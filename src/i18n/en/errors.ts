/** Keyed by `ApiError.code`. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  timeout: 'The server is taking too long to answer.',
  unreachable: 'Can’t reach the server. Check your connection.',
  internal_error: 'The server had a problem. Try again in a moment.',
  invalid_request: 'The server didn’t accept that. Check it and try again.',
  rate_limited: 'Too many tries. Wait a minute and try again.',
  storage_unavailable: 'The server is having trouble. Try again in a moment.',
  player_not_found: 'No player found for this tag',
  clan_not_found: 'Not in a clan',
  race_not_found: 'No war right now',
  too_many_champions: 'A deck can hold two champions at most.',
  not_enough_cards: 'There aren’t enough cards left to complete this deck.',
  card_not_found: 'This card isn’t in the card list.',
  meta_not_ready: 'The first battles are still being counted. Check back soon.',
  game_api_not_configured: 'This server isn’t connected to the game yet.',
  game_api_access_denied: 'The game isn’t answering our server right now.',
  game_api_throttled: 'The game’s servers are busy. Try again in a minute.',
  game_api_maintenance: 'The game is down for maintenance. Try again later.',
  game_api_timeout: 'The game is taking too long to answer.',
  game_api_unavailable:
    'Can’t reach the game right now. Try again in a moment.',
} as const;
