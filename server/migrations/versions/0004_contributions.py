"""Create the tables of photos, reports and moderation."""

from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def build_reference_column(name: str, target: str, ondelete: str | None = None) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(target, ondelete=ondelete)
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=ondelete == "SET NULL", index=True)


def build_creation_time_column() -> sa.Column[datetime]:
    return sa.Column(
        "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
    )


def upgrade() -> None:
    op.add_column(
        "measurements", sa.Column("status", sa.String(32), server_default="active", nullable=False)
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference_column("place_id", "places.id"),
        build_reference_column("user_id", "users.id"),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("tag", sa.String(32), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        build_creation_time_column(),
    )
    op.create_table("pending_photo_deletions", sa.Column("photo_id", sa.Uuid(), primary_key=True))
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference_column("place_id", "places.id", "CASCADE"),
        build_reference_column("photo_id", "photos.id", "SET NULL"),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=True, index=True),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        build_creation_time_column(),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["place_id", "created_at"],
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "tombstones",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("contribution_id", sa.Uuid(), primary_key=True),
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        build_reference_column("actor_id", "users.id", "SET NULL"),
        sa.Column("target_id", sa.Uuid(), nullable=False, index=True),
        build_reference_column("place_id", "places.id", "SET NULL"),
        sa.Column("previous_values", postgresql.JSONB(), nullable=False),
        build_creation_time_column(),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"), "moderation_actions", ["created_at", "id"]
    )
