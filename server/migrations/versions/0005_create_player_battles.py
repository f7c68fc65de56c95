"""Create the player battles tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "recorded_players",
        sa.Column("tag", sa.Text, primary_key=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("poll_until", sa.DateTime(timezone=True)),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "player_battles",
        sa.Column(
            "player_tag",
            sa.Text,
            sa.ForeignKey("recorded_players.tag", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("battle_time", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("is_rated", sa.Boolean, nullable=False),
        sa.Column("battle", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("player_battles")
    op.drop_table("recorded_players")
