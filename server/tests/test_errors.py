from dataclasses import replace

from rolvia.database import create_database_engine, create_session_factory


def test_unknown_route_returns_code_and_detail(client):
    assert client.get("/missing").json() == {"code": "not_found", "detail": "Not Found"}


def test_validation_error_names_the_field(client):
    assert client.get("/places").json() == {
        "code": "validation_error",
        "detail": "bbox: Field required",
        "field": "bbox",
    }


def test_get_health_returns_503_when_the_database_is_unreachable(client, context, tmp_path):
    engine = create_database_engine(f"postgres:///missing?host={tmp_path}")
    client.app.state.context = replace(context, session_factory=create_session_factory(engine))

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
