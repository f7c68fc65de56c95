"""The groups of players that each get an equal part of the queue.

Opponents have similar trophies, so an unpartitioned queue would fill with the most active band.
"""

from deckhand.cards.trophy_bands import TrophyBand

RANKED_COHORT = "ranked"
COHORTS = [*TrophyBand, RANKED_COHORT]
