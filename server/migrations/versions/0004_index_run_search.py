"""Index the text by which the archive searches runs"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

SEARCH_TEXT_SQL = (
    "display_code || ' ' || notes || ' ' || coalesce(liquid ->> 'name', '') || ' ' || "
    "coalesce(params ->> 'liquidId', '')"
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.add_column(
        "runs",
        sa.Column(
            "search_text", sa.Text(), sa.Computed(SEARCH_TEXT_SQL, persisted=True), nullable=False
        ),
    )
    op.create_index(
        "ix_runs_search_text",
        "runs",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
