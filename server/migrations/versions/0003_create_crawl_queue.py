"""Create the crawl queue table."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "crawl_queue",
        sa.Column("tag", sa.Text, primary_key=True),
        sa.Column("cohort", sa.Text, nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_crawl_queue_due_at", "crawl_queue", ["due_at"])


def downgrade() -> None:
    op.drop_table("crawl_queue")
