/** Players of the fake game API. A server test keeps the tags equal to its `samples.py`. */
export const SAMPLE_PLAYERS = {
  winningRun: {
    tag: '#2YLQ9GRC',
    name: 'Captain Hog',
    description: 'winning run; clan war with attacks arriving live',
  },
  tilt: {
    tag: '#8CUV2PJL',
    name: 'Golem Greta',
    description:
      'three losses in a row; war day with two members yet to attack',
  },
  beginner: {
    tag: '#9LL0QP2Y',
    name: 'Tiny Tim',
    description: 'small collection, three battles; clan without a war',
  },
  ranked: {
    tag: '#QJ8V2CRP',
    name: 'Nova⚡',
    description: 'Ranked player with every card; Colosseum week',
  },
  noBattles: {
    tag: '#PQ28YJ0G',
    name: 'Sleepy Knight',
    description: 'empty battle log; clan in matchmaking',
  },
  noClan: {
    tag: '#YG9R8LUC',
    name: 'Lone Miner',
    description: 'no clan; last session ended hours ago',
  },
  trainingDay: {
    tag: '#G0RC82VQ',
    name: 'Log Lady',
    description: 'two losses in a row; clan on a training day',
  },
  finishedRace: {
    tag: '#RU92JYP8',
    name: 'Balloon Baron',
    description: 'mixed session; clan past the finish line',
  },
} as const;

/** Clans of the fake game API, each with a sample player who is a member. */
export const SAMPLE_CLANS = {
  liveWarDay: {
    tag: '#LQ2G9RYU',
    name: 'Salty Barrels',
    playerTag: SAMPLE_PLAYERS.winningRun.tag,
  },
  warDay: {
    tag: '#C8PJ0VL2',
    name: 'River Rats',
    playerTag: SAMPLE_PLAYERS.tilt.tag,
  },
  training: {
    tag: '#J9YU2Q8R',
    name: 'Log Rollers',
    playerTag: SAMPLE_PLAYERS.trainingDay.tag,
  },
  colosseum: {
    tag: '#V2RL8CG9',
    name: 'Crown Chasers',
    playerTag: SAMPLE_PLAYERS.ranked.tag,
  },
  finished: {
    tag: '#U8Q0PYC2',
    name: 'Full Sail',
    playerTag: SAMPLE_PLAYERS.finishedRace.tag,
  },
  matchmaking: {
    tag: '#P9GV2LJ0',
    name: 'Night Owls',
    playerTag: SAMPLE_PLAYERS.noBattles.tag,
  },
  noRace: {
    tag: '#Y0JC9U8L',
    name: 'Fresh Recruits',
    playerTag: SAMPLE_PLAYERS.beginner.tag,
  },
} as const;

/** As a player or clan tag, each makes the fake game API fail in one way. */
export const ERROR_TAGS = {
  notFound: '#222222',
  accessDenied: '#888888',
  throttled: '#999999',
  serverError: '#PPPPPP',
  maintenance: '#YYYYYY',
  slow: '#LLLLLL',
} as const;
