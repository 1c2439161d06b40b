"""Create the search_entries, search_words and addresses tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "search_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column(
            "place_id", sa.Uuid(), sa.ForeignKey("places.id", ondelete="CASCADE"), index=True
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("localized_labels", JSONB(), server_default="{}", nullable=False),
        sa.Column("postal_code", sa.Text()),
        sa.Column("city", sa.Text()),
        sa.Column("localized_cities", JSONB(), server_default="{}", nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("name_lexemes", TSVECTOR(), nullable=False),
        sa.Column("all_lexemes", TSVECTOR(), nullable=False),
        sa.Column("regional_lexemes", TSVECTOR(), nullable=False),
    )
    for column in ("all_lexemes", "regional_lexemes"):
        op.create_index(
            None,
            "search_entries",
            [column],
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 128},
        )
    op.create_table("search_words", sa.Column("word", sa.Text(), primary_key=True))
    op.create_table(
        "addresses",
        sa.Column(
            "street_id",
            sa.Uuid(),
            sa.ForeignKey("search_entries.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("house_number", sa.Text(), primary_key=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
    )
    op.create_index(None, "addresses", ["lat", "lng"])
