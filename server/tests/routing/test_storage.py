import gc
import weakref

from rolvia.routing.storage import activate_graph
from tests.routing.networks import create_route_parameters


def get_distance_m(client):
    return client.get("/route", params=create_route_parameters()).json()["distanceM"]


def test_server_switches_to_a_new_graph_on_activation(client, network):
    network.add_detour(600)
    network.import_graph()
    network.add_direct_path()
    graph_directory = network.build_graph_directory()
    distance_before_m = get_distance_m(client)

    activate_graph(graph_directory)

    assert (distance_before_m, get_distance_m(client)) == (600, 200)


def test_activate_graph_deletes_older_graphs_except_the_previous_one(network):
    network.add_direct_path()
    oldest, previous, _abandoned, newest = (network.build_graph_directory() for _ in range(4))

    for graph_directory in (oldest, previous, newest):
        activate_graph(graph_directory)

    assert {path for path in newest.parent.iterdir() if path.is_dir()} == {previous, newest}


def test_loaded_graph_stays_readable_after_its_deletion(network):
    network.add_direct_path()
    graph = network.import_graph()

    network.import_graph()
    network.import_graph()

    assert round(graph.arrays.edges["length_m"].sum()) == 800


def test_server_releases_a_replaced_graph(client, network):
    network.add_direct_path()
    edges_reference = weakref.ref(network.import_graph().arrays.edges)
    get_distance_m(client)

    network.import_graph()
    get_distance_m(client)

    gc.collect()
    assert edges_reference() is None
