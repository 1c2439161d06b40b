"""Base classes and field types that the schemas of every feature share."""

from typing import Annotated, Any, Literal, get_args

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

Language = Literal["nl", "fr", "de", "en"]
LANGUAGES: tuple[Language, ...] = get_args(Language)

# Keyed by Language. A language without a translation has no key.
LocalizedText = dict[str, str]


class ApiModel(BaseModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body."""

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        # PostgreSQL cannot store U+0000 in text.
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("text must not contain U+0000")
        return value


class LatLng(ApiModel):
    lat: Latitude
    lng: Longitude


class ErrorResponse(BaseModel):
    code: str
    detail: str
    field: str | None = Field(default=None, description="The invalid field, where there is one.")
