"""Create the meta battles tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "meta_battles",
        sa.Column("battle_time", sa.DateTime(timezone=True), primary_key=True),
        sa.Column(
            "imported_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.Column("mode", sa.SmallInteger, nullable=False),
        sa.Column("is_primary", sa.Boolean, nullable=False),
        sa.Column("player_tag", sa.Text(collation="C"), primary_key=True),
        sa.Column("player", sa.LargeBinary, nullable=False),
        sa.Column("opponent", sa.LargeBinary, nullable=False),
    )
    op.create_index(
        "ix_meta_battles_imported_at", "meta_battles", ["imported_at"], postgresql_using="brin"
    )
    op.create_table(
        "corpus_source",
        sa.Column("is_singleton", sa.Boolean, primary_key=True),
        sa.Column("source", sa.Text, nullable=False),
        sa.CheckConstraint("is_singleton", name="is_singleton"),
    )


def downgrade() -> None:
    op.drop_table("corpus_source")
    op.drop_table("meta_battles")
