import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from rolvia.places.categories import CategoryId
from rolvia.places.models import PlaceStatus
from rolvia.search.indexing import index_places
from tests.factories import CENTER, create_place, offset_latitude


def create_indexed_place(session, **overrides):
    place = create_place(session, **overrides)
    index_places(session, [place.id])
    session.commit()
    return place


def search_labels(client, text):
    response = client.get("/search", params={"q": text, "proximity": f"{CENTER.lat},{CENTER.lng}"})
    return [item["label"] for item in response.json()["items"]]


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Maison Orla", "  MAISON   orla "),
        ("Maison Orla", "orla maison"),
        ("Maison Orla", "mais"),
        ("Maison Orla", "maisonorla"),
        ("Théâtre Royal", "theatre royal"),
        ("Theatre Royal", "théâtre royal"),
        ("Le Cœur", "coeur"),
        ("McDonald's", "mcdonalds"),
        ("McDonalds", "McDonald’s"),
        ("McDonald's", "mc donalds"),
        ("L'Archiduc", "archiduc"),
        ("Saint-Géry", "saint gery"),
        ("Saint Géry", "saint-gery"),
        ("Saint-Géry", "St. Gery"),
        ("H&M", "h & m"),
    ],
)
def test_search_ignores_spelling_differences(client, session, name, text):
    create_indexed_place(session, name=name)

    assert search_labels(client, text) == [name]


@pytest.mark.parametrize("text", ["delaize", "delhaiize", "delhiaze", "telhaize", "prxy delhaize"])
def test_search_forgives_one_typo(client, session, text):
    create_indexed_place(session, name="Proxy Delhaize")

    assert search_labels(client, text) == ["Proxy Delhaize"]


def test_search_omits_typo_matches_when_a_name_matches(client, session):
    create_indexed_place(session, name="Sara")
    create_indexed_place(session, name="Zara", lat=offset_latitude(3000))

    assert search_labels(client, "zara") == ["Zara"]


def test_search_corrects_a_typo_that_is_a_prefix_of_another_name(client, session):
    create_indexed_place(session, name="Mony")
    create_indexed_place(session, name="Manythink")

    assert search_labels(client, "many") == ["Manythink", "Mony"]


@pytest.mark.parametrize(
    "text", ["pharmacy", "Apotheek", "pharmacie", "apotheke", "pharm", "pharmcy"]
)
def test_search_finds_place_by_category_term(client, session, text):
    create_indexed_place(session, name="Linden", category_id=CategoryId.PHARMACY)
    create_indexed_place(session, name="Orla")

    assert search_labels(client, text) == ["Linden"]


@pytest.mark.parametrize("category_id", CategoryId)
def test_search_finds_unnamed_place_by_category_label(client, session, category_id):
    create_indexed_place(session, name="", category_id=category_id)
    label = client.get("/categories").json()["items"][category_id - 1]["label"]

    assert search_labels(client, label) == [label]


def test_search_finds_place_by_food_type(client, session):
    create_indexed_place(session, food_type="italian;pizza")

    assert search_labels(client, "pizza") == ["Maison Orla"]


def test_search_finds_place_by_its_address(client, session):
    create_indexed_place(session, address="Rue Neuve 12")
    create_indexed_place(session, name="Other", address="Rue Neuve 120")

    assert search_labels(client, "rue neuve 12") == ["Maison Orla"]


def test_search_narrows_a_name_by_city(client, session):
    create_indexed_place(session, name="Orla Nord", city="Jette")
    create_indexed_place(session, name="Orla Sud", city="Uccle")

    assert search_labels(client, "orla uccle") == ["Orla Sud"]


def test_search_puts_near_place_first(client, session):
    create_indexed_place(session, name="Orla Far", lat=offset_latitude(900))
    create_indexed_place(session, name="Orla Near", lat=offset_latitude(100))

    assert search_labels(client, "orla") == ["Orla Near", "Orla Far"]


@pytest.mark.parametrize("text", ["maison orla", "orl", "mais orla", "olra", "orla gent", "museum"])
def test_search_finds_distant_place(client, session, text):
    create_indexed_place(
        session, lat=offset_latitude(60_000), city="Gent", category_id=CategoryId.MUSEUM
    )

    assert search_labels(client, text) == ["Maison Orla"]


def test_search_lists_distant_places_after_regional_ones_by_distance(client, session):
    for distance_km in (90, 1, 40):
        create_indexed_place(
            session, name=f"Orla {distance_km}", lat=offset_latitude(distance_km * 1000)
        )

    assert search_labels(client, "orla") == ["Orla 1", "Orla 40", "Orla 90"]


@pytest.mark.parametrize("status", [PlaceStatus.HIDDEN, PlaceStatus.CLOSED])
def test_search_omits_inactive_place(client, session, status):
    create_indexed_place(session, status=status)

    assert search_labels(client, "orla") == []


def test_search_omits_previous_name_after_reindexing(client, session):
    place = create_indexed_place(session)
    place.name = "Lumen"
    index_places(session, [place.id])
    session.commit()

    assert search_labels(client, "orla") == []


def test_search_returns_the_place_without_proximity(client, session):
    place = create_indexed_place(session)

    assert client.get("/search?q=orla").json()["items"][0]["place"]["id"] == str(place.id)


@pytest.mark.parametrize("text", ["a" * 201, "🍕" * 100], ids=["letters", "emoji"])
def test_search_returns_422_for_text_over_the_limit(client, text):
    assert client.get("/search", params={"q": text}).status_code == 422


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=60)
@given(st.text(max_size=5) | st.text("ab1 '-&|!:*()\\\x00", max_size=20))
def test_search_treats_any_input_as_text(client, text):
    assert client.get("/search", params={"q": text}).json() == {"items": []}


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=40)
@given(
    st.text(st.characters(codec="utf-8", min_codepoint=1), max_size=4)
    | st.text("abst12 '-&.", max_size=20)
)
def test_search_finds_any_name_by_its_own_text(client, session, suffix):
    name = f"St{suffix}"
    place = create_indexed_place(session, name=name)

    labels = search_labels(client, name)
    session.delete(place)
    session.commit()

    assert labels == [name]


def test_search_forgives_a_typo_in_a_two_letter_word(client, session):
    create_indexed_place(session, name="Maison du Roi")

    assert search_labels(client, "maison di roi") == ["Maison du Roi"]


def test_search_omits_location_matches_when_a_place_has_the_name(client, session):
    create_indexed_place(session, name="Flagey")
    create_indexed_place(session, address="Place Flagey 1")

    assert search_labels(client, "flagey") == ["Flagey"]


def test_index_places_reuses_its_compiled_statements(session, place):
    compiled_cache = {}
    session.connection().execution_options(compiled_cache=compiled_cache)
    index_places(session, [place.id])
    expected = len(compiled_cache)

    index_places(session, [place.id])

    assert len(compiled_cache) == expected > 0
