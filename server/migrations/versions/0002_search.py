"""Create the search_entries, search_words and addresses tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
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
    )
    for column in ("name_lexemes", "all_lexemes"):
        op.create_index(
            None,
            "search_entries",
            [column],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        )
    op.create_table("search_words", sa.Column("word", sa.Text(), primary_key=True))
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "street_id",
            sa.Uuid(),
            sa.ForeignKey("search_entries.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "geom",
            Geometry("POINT", 4326, spatial_index=False),
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(None, "addresses", ["geom"], postgresql_using="gist")
