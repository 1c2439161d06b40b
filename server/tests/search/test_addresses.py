import pytest
from sqlalchemy import text as sql_text

from rolvia.search.indexing import (
    AddressRecord,
    PostalCodeRecord,
    replace_addresses,
    replace_postal_codes,
)
from rolvia.search.ranking import MAX_RESULT_COUNT
from tests.factories import CENTER, offset_latitude

STREET = AddressRecord(
    street_name="Rue de l'Écuyer - Schildknaapsstraat",
    localized_street_names={"fr": "Rue de l'Écuyer", "nl": "Schildknaapsstraat"},
    house_number=None,
    postal_code="1000",
    city="Bruxelles - Brussel",
    localized_cities={"fr": "Bruxelles", "nl": "Brussel"},
    lat=CENTER.lat,
    lng=CENTER.lng,
)
RECORDS = [
    STREET,
    STREET._replace(house_number="12", lat=offset_latitude(20)),
    STREET._replace(house_number="12A", lat=offset_latitude(40)),
    STREET._replace(house_number="14-16", lat=offset_latitude(60)),
    STREET._replace(house_number="12", postal_code="1050", lat=offset_latitude(3000)),
    STREET._replace(house_number="99", postal_code="1050", lat=offset_latitude(3100)),
    STREET._replace(
        street_name="Avenue du 11 Novembre",
        localized_street_names={},
        house_number="11",
        lat=offset_latitude(900),
    ),
]


@pytest.fixture(autouse=True)
def _index_addresses(session):
    replace_addresses(session, RECORDS)
    cities = {"fr": "Ixelles", "nl": "Elsene"}
    replace_postal_codes(session, [PostalCodeRecord("1050", "Ixelles", cities, 50.82, 4.37)])
    session.commit()


def get_first_result(client, text):
    response = client.get("/search", params={"q": text, "proximity": f"{CENTER.lat},{CENTER.lng}"})
    return response.json()["items"][0]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("rue de l ecuyer", "Schildknaapsstraat"),
        ("schildknaapstraat", "Schildknaapsstraat"),
        ("Schildknaapsstraat 12", "Schildknaapsstraat 12"),
        ("12, rue de l'Écuyer", "Schildknaapsstraat 12"),
        ("ecuyer 12a", "Schildknaapsstraat 12A"),
        ("ecuyer 16", "Schildknaapsstraat 14-16"),
        ("ecuyer 14-16", "Schildknaapsstraat 14-16"),
        ("ecuyer 99", "Schildknaapsstraat 99"),
        ("ecuyer 500", "Schildknaapsstraat"),
        ("Schildknaapsstraat 12, 1000 Brussel", "Schildknaapsstraat 12"),
    ],
)
def test_search_finds_address(client, text, expected):
    assert get_first_result(client, text)["localizedLabels"]["nl"] == expected


def test_search_returns_position_of_the_house_number(client):
    assert get_first_result(client, "ecuyer 12")["lat"] == offset_latitude(20)


def test_search_prefers_street_in_the_given_postal_code(client):
    assert get_first_result(client, "ecuyer 12 1050")["lat"] == offset_latitude(3000)


def test_search_does_not_read_number_in_street_name_as_house_number(client):
    assert get_first_result(client, "avenue du 11 novembre")["label"] == "Avenue du 11 Novembre"


@pytest.mark.parametrize("text", ["1050", " 1050 ", "1050 Elsene", "ixelles"])
def test_search_puts_postal_code_first(client, text):
    result = get_first_result(client, text)

    assert (result["type"], result["lat"], result["lng"]) == ("postal_code", 50.82, 4.37)


def test_get_nearest_address_returns_nearest_house_number(client):
    response = client.get(f"/addresses/nearest?point={offset_latitude(35)},{CENTER.lng}")

    assert response.json()["localizedLabels"]["fr"] == "Rue de l'Écuyer 12A"


def test_get_nearest_address_returns_404_beyond_50_m(client):
    response = client.get(f"/addresses/nearest?point={offset_latitude(115)},{CENTER.lng}")

    assert (response.status_code, response.json()["code"]) == (404, "address_not_found")


def test_replace_addresses_rewrites_no_row_for_equal_records(session):
    statement = sql_text(
        "SELECT ctid::text FROM addresses UNION ALL SELECT ctid::text FROM search_entries"
    )
    expected = session.scalars(statement).all()

    replace_addresses(session, RECORDS)

    assert session.scalars(statement).all() == expected


def test_replace_addresses_removes_missing_street(client, session):
    replace_addresses(session, RECORDS[-1:])
    session.commit()

    assert client.get("/search?q=ecuyer").json()["items"] == []


def create_regional_streets(name_prefix):
    return [
        STREET._replace(street_name=f"{name_prefix}se weg {index}", lat=offset_latitude(500))
        for index in range(MAX_RESULT_COUNT)
    ]


def test_search_finds_distant_town_when_regional_matches_fill_the_result(client, session):
    replace_addresses(session, create_regional_streets("Gent"))
    replace_postal_codes(session, [PostalCodeRecord("9000", "Gent", {}, 51.05, 3.72)])
    session.commit()

    assert get_first_result(client, "gent")["label"] == "9000 Gent"


def test_search_finds_distant_street_when_regional_matches_fill_the_result(client, session):
    distant_street = STREET._replace(street_name="Meir", lat=offset_latitude(40_000))
    replace_addresses(session, [*create_regional_streets("Meir"), distant_street])
    session.commit()

    assert get_first_result(client, "meir")["label"] == "Meir"


def test_replace_addresses_updates_a_moved_address(client, session):
    replace_addresses(session, [STREET, STREET._replace(house_number="12", lat=50.9)])
    session.commit()

    assert get_first_result(client, "schildknaapsstraat 12")["lat"] == 50.9
