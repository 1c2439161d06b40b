"""Index the measured places by category, for a filtered map of the whole country."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_places_measured_category_id_geom",
        "places",
        ["category_id", "geom"],
        postgresql_using="gist",
        postgresql_where=sa.text("current_measurement IS NOT NULL"),
    )
