"""Create the meta snapshots tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "meta_snapshots",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("format_version", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_start", sa.Date, nullable=False),
        sa.Column("period_end", sa.Date, nullable=False),
        sa.Column("min_battles", sa.Integer, nullable=False),
        sa.Column("is_sample_data", sa.Boolean, nullable=False),
        sa.Column("card_list", postgresql.JSONB, nullable=False),
    )
    op.create_table(
        "meta_snapshot_parts",
        sa.Column(
            "snapshot_id",
            sa.Uuid,
            sa.ForeignKey("meta_snapshots.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("content", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("meta_snapshot_parts")
    op.drop_table("meta_snapshots")
