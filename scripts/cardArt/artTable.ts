import type palettes from './palettes.json';

/** `glyphName` is an icon of game-icons.net (CC BY 3.0). */
export type CardArt = [
  glyphName: string,
  paletteName: keyof typeof palettes,
  glyphCount: 1 | 2 | 3,
];

export const ART_BY_CARD_ID: Record<number, CardArt> = {
  26000000: ['visored-helm', 'royal', 1], // Knight
  26000001: ['bowman', 'rose', 2], // Archers
  26000002: ['goblin-head', 'goblin', 3], // Goblins
  26000003: ['giant', 'earth', 1], // Giant
  26000004: ['brutal-helm', 'steel', 1], // P.E.K.K.A
  26000005: ['imp', 'night', 3], // Minions
  26000006: ['air-balloon', 'royal', 1], // Balloon
  26000007: ['witch-face', 'arcane', 1], // Witch
  26000008: ['barbarian', 'earth', 3], // Barbarians
  26000009: ['rock-golem', 'stone', 1], // Golem
  26000010: ['skull-crack', 'bone', 3], // Skeletons
  26000011: ['battle-axe', 'fire', 1], // Valkyrie
  26000012: ['triple-skulls', 'bone', 1], // Skeleton Army
  26000013: ['unlit-bomb', 'bone', 1], // Bomber
  26000014: ['musket', 'arcane', 1], // Musketeer
  26000015: ['dragon-head', 'goblin', 1], // Baby Dragon
  26000016: ['mounted-knight', 'gold', 1], // Prince
  26000017: ['wizard-face', 'fire', 1], // Wizard
  26000018: ['horned-helm', 'royal', 1], // Mini P.E.K.K.A
  26000019: ['stone-spear', 'goblin', 3], // Spear Goblins
  26000020: ['skeleton', 'bone', 1], // Giant Skeleton
  26000021: ['boar', 'earth', 1], // Hog Rider
  26000022: ['imp-laugh', 'night', 3], // Minion Horde
  26000023: ['wizard-face', 'ice', 1], // Ice Wizard
  26000024: ['old-king', 'earth', 1], // Royal Giant
  26000025: ['skull-shield', 'bone', 3], // Guards
  26000026: ['flaming-arrow', 'rose', 1], // Princess
  26000027: ['black-knight-helm', 'steel', 1], // Dark Prince
  26000028: ['musket', 'arcane', 3], // Three Musketeers
  26000029: ['hound', 'fire', 1], // Lava Hound
  26000030: ['frozen-orb', 'ice', 1], // Ice Spirit
  26000031: ['burning-embers', 'fire', 1], // Fire Spirit
  26000032: ['miner', 'earth', 1], // Miner
  26000033: ['ion-cannon-blast', 'electro', 1], // Sparky
  26000034: ['bowling-strike', 'arcane', 1], // Bowler
  26000035: ['axe-in-stump', 'forest', 1], // Lumberjack
  26000036: ['siege-ram', 'earth', 1], // Battle Ram
  26000037: ['dragon-breath', 'fire', 1], // Inferno Dragon
  26000038: ['ice-golem', 'ice', 1], // Ice Golem
  26000039: ['gargoyle', 'steel', 1], // Mega Minion
  26000040: ['dart', 'goblin', 1], // Dart Goblin
  26000041: ['goblin', 'goblin', 3], // Goblin Gang
  26000042: ['wizard-face', 'electro', 1], // Electro Wizard
  26000043: ['viking-head', 'gold', 2], // Elite Barbarians
  26000044: ['blunderbuss', 'forest', 1], // Hunter
  26000045: ['executioner-hood', 'arcane', 1], // Executioner
  26000046: ['cloak-dagger', 'forest', 1], // Bandit
  26000047: ['guards', 'royal', 1], // Royal Recruits
  26000048: ['witch-flight', 'night', 1], // Night Witch
  26000049: ['evil-bat', 'arcane', 3], // Bats
  26000050: ['ghost', 'ice', 1], // Royal Ghost
  26000051: ['ram-profile', 'earth', 1], // Ram Rider
  26000052: ['mono-wheel-robot', 'electro', 3], // Zappies
  26000053: ['slingshot', 'rose', 1], // Rascals
  26000054: ['field-gun', 'earth', 1], // Cannon Cart
  26000055: ['heavy-helm', 'night', 1], // Mega Knight
  26000056: ['balloons', 'bone', 1], // Skeleton Barrel
  26000057: ['delivery-drone', 'royal', 1], // Flying Machine
  26000058: ['rolling-bomb', 'bone', 2], // Wall Breakers
  26000059: ['pig', 'rose', 3], // Royal Hogs
  26000060: ['ogre', 'goblin', 1], // Goblin Giant
  26000061: ['fishing-hook', 'royal', 1], // Fisherman
  26000062: ['lightning-bow', 'ice', 1], // Magic Archer
  26000063: ['spiked-dragon-head', 'electro', 1], // Electro Dragon
  26000064: ['firework-rocket', 'rose', 1], // Firecracker
  26000065: ['mining-helmet', 'gold', 1], // Mighty Miner
  26000067: ['golem-head', 'rose', 1], // Elixir Golem
  26000068: ['angel-outfit', 'gold', 1], // Battle Healer
  26000069: ['crowned-skull', 'bone', 1], // Skeleton King
  26000072: ['crossbow', 'arcane', 1], // Archer Queen
  26000074: ['crested-helmet', 'gold', 1], // Golden Knight
  26000077: ['monk-face', 'earth', 1], // Monk
  26000080: ['wyvern', 'bone', 2], // Skeleton Dragons
  26000083: ['cauldron', 'arcane', 1], // Mother Witch
  26000084: ['spark-spirit', 'electro', 1], // Electro Spirit
  26000085: ['giant', 'electro', 1], // Electro Giant
  26000087: ['egyptian-bird', 'fire', 1], // Phoenix
  26000093: ['sharp-crown', 'gold', 1], // Little Prince
  26000095: ['dynamite', 'goblin', 1], // Goblin Demolisher
  26000096: ['battle-mech', 'goblin', 1], // Goblin Machine
  26000097: ['berry-bush', 'goblin', 1], // Suspicious Bush
  26000099: ['frankenstein-creature', 'goblin', 1], // Goblinstein
  26000101: ['rune-stone', 'ice', 1], // Rune Giant
  26000102: ['crossed-axes', 'rose', 1], // Berserker
  26000103: ['hooded-assassin', 'gold', 1], // Boss Bandit
  26000106: ['samurai-helmet', 'fire', 1], // Ronin
  26000107: ['evil-wings', 'night', 1], // Minion Giant
  26000108: ['dwarf-king', 'gold', 1], // Barbarian King
  27000000: ['cannon', 'stone', 1], // Cannon
  27000001: ['goblin-camp', 'goblin', 1], // Goblin Hut
  27000002: ['mortar', 'stone', 1], // Mortar
  27000003: ['evil-tower', 'fire', 1], // Inferno Tower
  27000004: ['stone-tower', 'stone', 1], // Bomb Tower
  27000005: ['viking-longhouse', 'earth', 1], // Barbarian Hut
  27000006: ['tesla-coil', 'electro', 1], // Tesla
  27000007: ['oil-pump', 'rose', 1], // Elixir Collector
  27000008: ['ballista', 'rose', 1], // X-Bow
  27000009: ['tombstone', 'bone', 1], // Tombstone
  27000010: ['furnace', 'fire', 1], // Furnace
  27000012: ['cage', 'goblin', 1], // Goblin Cage
  27000013: ['drill', 'goblin', 1], // Goblin Drill
  28000000: ['fireball', 'fire', 1], // Fireball
  28000001: ['arrow-cluster', 'royal', 1], // Arrows
  28000002: ['potion-of-madness', 'arcane', 1], // Rage
  28000003: ['rocket', 'fire', 1], // Rocket
  28000004: ['barrel', 'goblin', 1], // Goblin Barrel
  28000005: ['snowflake-2', 'ice', 1], // Freeze
  28000006: ['mirror-mirror', 'arcane', 1], // Mirror
  28000007: ['lightning-storm', 'electro', 1], // Lightning
  28000008: ['power-lightning', 'electro', 1], // Zap
  28000009: ['poison-bottle', 'fire', 1], // Poison
  28000010: ['graveyard', 'bone', 1], // Graveyard
  28000011: ['log', 'forest', 1], // The Log
  28000012: ['tornado', 'stone', 1], // Tornado
  28000013: ['two-shadows', 'ice', 1], // Clone
  28000014: ['earth-crack', 'earth', 1], // Earthquake
  28000015: ['barrel', 'earth', 1], // Barbarian Barrel
  28000016: ['healing', 'gold', 1], // Heal Spirit
  28000017: ['snowflake-1', 'royal', 1], // Giant Snowball
  28000018: ['parachute', 'royal', 1], // Royal Delivery
  28000023: ['vortex', 'night', 1], // Void
  28000024: ['cursed-star', 'goblin', 1], // Goblin Curse
  28000025: ['dragon-spiral', 'ice', 1], // Spirit Empress
  28000026: ['curling-vines', 'forest', 1], // Vines
  159000000: ['queen-crown', 'rose', 1], // Tower Princess
  159000001: ['cannon-shot', 'royal', 1], // Cannoneer
  159000002: ['thrown-daggers', 'arcane', 1], // Dagger Duchess
  159000004: ['chef-toque', 'earth', 1], // Royal Chef
};
