"""Add id reservations, the log of database restores and the index of short search words"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

SHORT_SUBSTRINGS_SQL = (
    r"string_to_array(regexp_replace(lower(search_text), '\S', '\& \& \&', 'g'), ' ')"
)


def upgrade() -> None:
    op.create_table(
        "id_reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_id_reservations_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_id_reservations")),
    )
    op.create_index(op.f("ix_id_reservations_owner_id"), "id_reservations", ["owner_id"])
    op.create_table(
        "database_restores",
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("restored_at", name=op.f("pk_database_restores")),
    )
    op.add_column(
        "pending_uploads",
        sa.Column("min_revision", sa.Integer(), server_default="0", nullable=False),
    )
    op.create_index(
        "ix_runs_short_substrings",
        "runs",
        [sa.literal_column(SHORT_SUBSTRINGS_SQL)],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    # The planner has no statistics of an indexed expression until the table is analysed.
    op.execute("ANALYZE runs")
