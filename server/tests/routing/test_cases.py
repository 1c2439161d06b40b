"""The cases of data/cases.csv on data/cases.osm. They are invented and model-labelled.

Each has a direct path of 200 m with way_tags and node_tags, and a detour unless detour_m is 0.
"""

import csv
from pathlib import Path

import pytest

from rolvia.routing.building.builder import build_graph_directory
from rolvia.routing.storage import activate_graph

DATA_DIRECTORY = Path(__file__).parent / "data"
CASES = list(csv.DictReader((DATA_DIRECTORY / "cases.csv").read_text().splitlines()))


@pytest.fixture(scope="module")
def data_directory(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("cases")
    activate_graph(build_graph_directory(DATA_DIRECTORY / "cases.osm", data_directory))
    return data_directory


@pytest.fixture
def settings(settings, data_directory):
    return settings.model_copy(update={"data_directory": data_directory})


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_get_route_returns_expected_path(client, case):
    parameters = {key: case[key] for key in ("mode", "from", "to", "chairWidthCm", "maxStepCm")}
    expected_distance_m = int(case["detour_m"]) if case["expected_path"] == "detour" else 200

    route = client.get("/route", params=parameters).json()

    assert route["distanceM"] == pytest.approx(expected_distance_m, abs=12)
    assert route["isCompliant"] is (case["expected_path"] != "non_compliant")
    if case["expected_warning"]:
        assert case["expected_warning"] in {warning["kind"] for warning in route["warnings"]}
