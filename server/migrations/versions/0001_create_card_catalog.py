"""Create the card catalog tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "game_catalog",
        sa.Column("is_singleton", sa.Boolean, primary_key=True),
        sa.Column("payload", JSONB, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("is_singleton", name="is_singleton"),
    )
    op.create_table(
        "observed_card_forms",
        sa.Column("card_id", sa.Integer, primary_key=True),
        sa.Column("form", sa.Integer, primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("observed_card_forms")
    op.drop_table("game_catalog")
