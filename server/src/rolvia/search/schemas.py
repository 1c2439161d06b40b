from pydantic import Field

from rolvia.places.schemas import PlaceRecord
from rolvia.schemas import ApiModel, LocalizedText
from rolvia.search.models import SearchResultType


class SearchResult(ApiModel):
    type: SearchResultType
    label: str = Field(
        description="A place's name, a street with any house number, or a postal code and city."
    )
    localized_labels: LocalizedText
    postal_code: str | None
    city: str | None
    localized_cities: LocalizedText
    lat: float
    lng: float
    place: PlaceRecord | None = None


class SearchResultList(ApiModel):
    items: list[SearchResult]
