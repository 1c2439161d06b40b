from enum import StrEnum
from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import TextMapping
from rolvia.database import Base
from rolvia.places.models import Place


class SearchResultType(StrEnum):
    PLACE = "place"
    ADDRESS = "address"
    POSTAL_CODE = "postal_code"


class SearchEntry(Base):
    """A place, a street (type "address") or a postal code, with the lexemes that find it."""

    __tablename__ = "search_entries"
    # The pending list batches insertions, but every query scans it: 128 kB instead of 4 MB.
    __table_args__ = tuple(
        Index(None, column, postgresql_using="gin", postgresql_with={"gin_pending_list_limit": 128})
        for column in ("all_lexemes", "regional_lexemes")
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[SearchResultType]
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Place.id, ondelete="CASCADE"), index=True
    )
    label: Mapped[str]
    localized_labels: Mapped[TextMapping]
    postal_code: Mapped[str | None]
    city: Mapped[str | None]
    localized_cities: Mapped[TextMapping]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    # Names and tags.
    name_lexemes: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    # name_lexemes, plus the words of the address, city and postal code.
    all_lexemes: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    # Both of the above, with the prefixes of regions.py.
    regional_lexemes: Mapped[str] = mapped_column(TSVECTOR, deferred=True)


class SearchWord(Base):
    """The vocabulary against which typos are corrected."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(primary_key=True)


class Address(Base):
    __tablename__ = "addresses"
    # A B-tree fills several times faster than GiST, and a lookup reads only 100 m of latitude.
    __table_args__ = (Index(None, "lat", "lng"),)

    street_id: Mapped[UUID] = mapped_column(
        ForeignKey(SearchEntry.id, ondelete="CASCADE"), primary_key=True
    )
    house_number: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
