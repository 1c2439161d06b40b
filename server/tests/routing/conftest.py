import pytest

from tests.routing.networks import NetworkBuilder


@pytest.fixture
def network(tmp_path):
    """Imports into tmp_path, which is also the data directory of `client`."""
    return NetworkBuilder(tmp_path)
