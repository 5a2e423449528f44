"""Create AI queries, and the indexes by which they select runs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

SEARCH_VECTOR_SQL = (
    "setweight(to_tsvector('english', "
    r"regexp_replace(liquid ->> 'name', '[\u4e00-\u9fff]', ' \& ', 'g')), 'A') || "
    r"to_tsvector('english', regexp_replace(notes, '[\u4e00-\u9fff]', ' \& ', 'g'))"
)


def upgrade() -> None:
    op.create_table(
        "ai_queries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column(
            "explanation",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("source_run_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_queries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_queries")),
    )
    op.create_index(
        op.f("ix_ai_queries_user_id_created_at_id"),
        "ai_queries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.add_column(
        "runs",
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(SEARCH_VECTOR_SQL, persisted=True),
            nullable=True,
        ),
    )
    op.create_index(
        "ix_runs_ball_diameter",
        "runs",
        [sa.literal_column("((params ->> 'ballDiameterMm')::double precision)")],
        unique=False,
    )
    op.create_index(
        "ix_runs_cylinder_diameter",
        "runs",
        [sa.literal_column("((params ->> 'cylinderInnerDiameterMm')::double precision)")],
        unique=False,
    )
    op.create_index(
        "ix_runs_display_code", "runs", [sa.literal_column("upper(display_code)")], unique=False
    )
    op.create_index(
        "ix_runs_liquid_id", "runs", [sa.literal_column("(params ->> 'liquidId')")], unique=False
    )
    op.create_index(
        op.f("ix_runs_search_vector"),
        "runs",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_runs_started_at"), "runs", ["started_at"], unique=False)
    op.create_index(
        "ix_runs_temperature",
        "runs",
        [sa.literal_column("((params ->> 'tempC')::double precision)")],
        unique=False,
    )
