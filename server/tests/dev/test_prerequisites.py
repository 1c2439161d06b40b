import socket

import pytest

from dev.prerequisites import bind_api_socket, check_database_server


def test_port_in_use_names_api_port():
    with socket.create_server(("127.0.0.1", 0)) as other_server:
        with pytest.raises(SystemExit, match="set API_PORT"):
            bind_api_socket(*other_server.getsockname())


def test_missing_database_server_is_named_in_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"\ACannot connect to PostgreSQL.*\Z"):
        check_database_server(f"postgresql:///rolvia?host={tmp_path}")


def test_malformed_database_url_is_named():
    with pytest.raises(SystemExit, match="DATABASE_URL must have the form"):
        check_database_server("rolvia")
