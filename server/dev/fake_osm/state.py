"""The data of the fake. It shares no code with the client, so that it can catch its errors."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import cached_property, partial
from itertools import count
from typing import Annotated, Any

from fastapi import Depends, HTTPException, Request

from dev.fake_osm.faults import Fault, LoggedRequest

CLIENT_ID = "rolvia-dev"
CLIENT_SECRET = "rolvia-dev-secret"
CHANGESET_IDLE_TIMEOUT = timedelta(hours=1)

# An element in the API's JSON format, by an id such as "node/1". A deleted one has visible False.
Elements = dict[str, dict[str, Any]]


@dataclass
class User:
    id: int
    display_name: str
    # The scopes that this user's token has.
    scopes: tuple[str, ...] = ("read_prefs", "write_api")
    is_blocked: bool = False


@dataclass
class AuthorizationCode:
    user: User
    redirect_uri: str
    code_challenge: str
    expires_at: datetime


@dataclass
class Changeset:
    id: int
    user: User
    tags: dict[str, str]
    closes_at: datetime
    # The action ("create" or "modify") and the element that it stored.
    changes: list[tuple[str, dict[str, Any]]] = field(default_factory=list)


def _create_test_users() -> dict[str, User]:
    users = [
        User(1, "TestMapper"),
        User(2, "OtherMapper"),
        User(3, "BlockedMapper", is_blocked=True),
    ]
    return {user.display_name: user for user in users}


@dataclass
class FakeOsm:
    redirect_uri: str
    load_elements: Callable[[], Elements] = dict
    get_time: Callable[[], datetime] = partial(datetime.now, UTC)
    # The website answers 403 to a token without write_api, and CGImap 401.
    missing_scope_status: int = 403
    users: dict[str, User] = field(default_factory=_create_test_users)
    codes: dict[str, AuthorizationCode] = field(default_factory=dict)
    users_by_token: dict[str, User] = field(default_factory=dict)
    changesets: dict[int, Changeset] = field(default_factory=dict)
    # The replaced versions of each element, by the keys of elements, oldest first.
    previous_versions: dict[str, list[dict[str, Any]]] = field(default_factory=dict)
    faults: list[Fault] = field(default_factory=list)
    requests: list[LoggedRequest] = field(default_factory=list)

    def __post_init__(self) -> None:
        # Above every real id, and above the ids that this fake assigned before a restart.
        self.new_ids = count(int(self.get_time().timestamp() * 1000))

    @cached_property
    def elements(self) -> Elements:
        return self.load_elements()

    def authenticate_request(self, request: Request, scope: str) -> User:
        user = self.users_by_token.get(
            request.headers.get("Authorization", "").removeprefix("Bearer ")
        )
        if user is None:
            raise HTTPException(401, "Couldn't authenticate you")
        if scope not in user.scopes:
            raise HTTPException(self.missing_scope_status, f"The token lacks the scope {scope}")
        if user.is_blocked and scope == "write_api":
            raise HTTPException(403, "Your access to the API has been blocked.")
        return user

    def get_changeset(self, changeset_id: int) -> Changeset:
        if changeset_id not in self.changesets:
            raise HTTPException(404, "")
        return self.changesets[changeset_id]

    def is_open(self, changeset: Changeset) -> bool:
        return self.get_time() < changeset.closes_at

    def store_element(self, element: dict[str, Any]) -> None:
        osm_id = f"{element['type']}/{element['id']}"
        if osm_id in self.elements:
            self.previous_versions.setdefault(osm_id, []).append(self.elements[osm_id])
        self.elements[osm_id] = element

    def edit_element(self, osm_id: str, **changes: Any) -> None:
        """Apply another mapper's edit."""
        element = self.elements[osm_id]
        metadata = {"version": element["version"] + 1, "timestamp": self.get_time().isoformat()}
        self.store_element(element | metadata | changes)


async def _get_fake_osm(request: Request) -> FakeOsm:
    osm: FakeOsm = request.app.state.osm
    return osm


RequestOsm = Annotated[FakeOsm, Depends(_get_fake_osm)]
