"""Create the tables and columns of the OpenStreetMap link and push."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "osm_links",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("osm_user_id", sa.BigInteger(), nullable=False, index=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("encrypted_token", sa.LargeBinary(), nullable=True),
        sa.Column("paused_until", TIMESTAMP, nullable=True),
    )
    op.create_table(
        "osm_authorizations",
        sa.Column("state_digest", sa.LargeBinary(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "osm_token_revocations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("osm_user_id", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_token", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "osm_uploads",
        sa.Column(
            "place_id", sa.Uuid(), sa.ForeignKey("places.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("changeset_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("measurement_id", sa.Uuid(), nullable=False),
        sa.Column("pushed_values", postgresql.JSONB(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False),
    )
    op.add_column(
        "places",
        sa.Column("is_awaiting_import", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column(
        "measurements",
        sa.Column("osm_sync_state", sa.String(32), server_default="not_requested", nullable=False),
    )
    op.add_column("measurements", sa.Column("osm_sync_reason", sa.String(32), nullable=True))
    op.add_column(
        "measurements",
        sa.Column("osm_attempt_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column("measurements", sa.Column("osm_next_attempt_at", TIMESTAMP, nullable=True))
    op.create_index(
        "ix_measurements_osm_next_attempt_at",
        "measurements",
        ["osm_next_attempt_at"],
        postgresql_where=sa.text("osm_next_attempt_at IS NOT NULL"),
    )
