"""Create the users, categories, places and measurements tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

CATEGORIES = [
    (1, "restaurant", "Restaurant", "utensils"),
    (2, "bar", "Bar or café", "coffee"),
    (3, "museum", "Museum", "landmark"),
    (4, "toilet", "Toilet", "toilet"),
    (5, "shop", "Shop", "shopping-bag"),
    (6, "parking", "Parking", "square-parking"),
    (7, "hospital", "Hospital", "hospital"),
    (8, "pharmacy", "Pharmacy", "pill"),
    (9, "transit_stop", "Public transport stop", "bus"),
    (10, "station", "Station", "train-front"),
    (11, "bench", "Bench", "bench"),
    (12, "company", "Company", "briefcase"),
    (13, "obstacle", "Obstacle", "triangle-alert"),
    (14, "viewpoint", "Viewpoint", "binoculars"),
    (15, "food_shop", "Food shop", "shopping-basket"),
    (16, "hotel", "Hotel", "bed"),
    (17, "bank", "Bank or cash machine", "banknote"),
    (18, "healthcare", "Doctor or care", "stethoscope"),
    (19, "public_service", "Public service", "building-2"),
    (20, "culture", "Culture and leisure", "drama"),
    (21, "sport", "Sport", "dumbbell"),
    (22, "park", "Park or playground", "trees"),
    (23, "education", "School", "graduation-cap"),
    (24, "place_of_worship", "Place of worship", "church"),
]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    categories = op.create_table(
        "categories",
        sa.Column("id", sa.SmallInteger(), autoincrement=False, nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("is_parking", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.bulk_insert(
        categories,
        [
            {"id": id, "key": key, "label": label, "icon": icon, "is_parking": key == "parking"}
            for id, key, label, icon in CATEGORIES
        ],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("contributor", "moderator", name="userrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("localized_names", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.Column(
            "alternative_names", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("category_id", sa.SmallInteger(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("localized_addresses", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("localized_cities", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("function_type", sa.Text(), nullable=True),
        sa.Column("food_type", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("details", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "hidden", "closed", name="placestatus", native_enum=False, length=32),
            server_default="active",
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "edited_columns", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "is_position_surveyed", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("osm_id", sa.Text(), nullable=True),
        sa.Column(
            "osm_wheelchair_tag",
            sa.Enum("yes", "limited", "no", name="osmwheelchairtag", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("osm_version", sa.Integer(), nullable=True),
        sa.Column("osm_values", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.Column("current_measurement", postgresql.JSONB(), nullable=True),
        sa.Column("is_disputed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "is_measurement_questioned",
            sa.Boolean(),
            server_default=sa.text("false"),
            nullable=False,
        ),
        sa.Column("thumbnail_photo_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "geom",
            Geometry("POINT", 4326, spatial_index=False),
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["category_id"], ["categories.id"]),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("osm_id"),
    )
    op.create_index(
        op.f("ix_places_category_id_geom"),
        "places",
        ["category_id", "geom"],
        postgresql_using="gist",
    )
    op.create_index(op.f("ix_places_created_by"), "places", ["created_by"])
    op.create_index(op.f("ix_places_geom"), "places", ["geom"], postgresql_using="gist")
    op.create_index(
        "ix_places_inactive_id", "places", ["id"], postgresql_where=sa.text("status <> 'active'")
    )
    op.create_index(
        "ix_places_obstacle_geom",
        "places",
        ["geom"],
        postgresql_using="gist",
        postgresql_where=sa.text(
            "category_id = 13 AND status = 'active' AND "
            "(osm_id IS NULL OR current_measurement -> 'entrance' ->> 'source' = 'contributor')"
        ),
    )
    op.create_index(
        "ix_places_measured_geom",
        "places",
        ["geom"],
        postgresql_using="gist",
        postgresql_where=sa.text("current_measurement IS NOT NULL"),
    )
    op.create_table(
        "measurements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("contributor", "osm", name="measurementsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("door_width_cm", sa.Integer(), nullable=True),
        sa.Column("step_height_cm", sa.Integer(), nullable=True),
        sa.Column("has_ramp", sa.Boolean(), nullable=True),
        sa.Column(
            "has_portable_ramp", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("entrance_note", sa.Text(), nullable=True),
        sa.Column("toilet_accessible", sa.Boolean(), nullable=True),
        sa.Column("toilet_door_cm", sa.Integer(), nullable=True),
        sa.Column("bay_width_cm", sa.Integer(), nullable=True),
        sa.Column("bay_length_cm", sa.Integer(), nullable=True),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_measurements_place_id"), "measurements", ["place_id"])
    op.create_index(op.f("ix_measurements_user_id"), "measurements", ["user_id"])
