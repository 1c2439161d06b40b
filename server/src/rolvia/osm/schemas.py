from enum import StrEnum

from pydantic import Field

from rolvia.schemas import ApiModel, RequestModel

MAX_OAUTH_PARAMETER_LENGTH = 512


class OsmLinkState(StrEnum):
    """unavailable: the server has no OSM settings. revoked: OSM rejected the link's token."""

    UNAVAILABLE = "unavailable"
    NOT_LINKED = "not_linked"
    LINKED = "linked"
    REVOKED = "revoked"


class OsmLinkRead(ApiModel):
    state: OsmLinkState
    display_name: str | None = Field(description="The OSM account's name when it was linked.")
    unsent_measurement_count: int = Field(description="How many POST /osm/pushes would queue.")


class OsmAuthorizationRead(ApiModel):
    authorize_url: str = Field(description="Open it in the system browser, within 10 minutes.")


class OsmLinkCreate(RequestModel):
    """The query parameters of the deep link."""

    code: str = Field(min_length=1, max_length=MAX_OAUTH_PARAMETER_LENGTH)
    state: str = Field(min_length=1, max_length=MAX_OAUTH_PARAMETER_LENGTH)


class OsmPushBatch(ApiModel):
    queued_count: int
