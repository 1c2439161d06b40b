import pytest

from dev.extract_builder import ExtractBuilder
from rolvia.osm.extract.contents import read_extract
from rolvia.osm.importer import import_extract


@pytest.fixture
def builder():
    return ExtractBuilder()


@pytest.fixture
def extract_path(tmp_path):
    return tmp_path / "extract.osm"


@pytest.fixture
def read_contents(builder, extract_path):
    def read_contents():
        builder.write_file(extract_path)
        return read_extract(extract_path)

    return read_contents


@pytest.fixture
def read_place(read_contents):
    def read_place():
        [place] = read_contents().places
        return place

    return read_place


@pytest.fixture
def run_import(session, session_factory, extract_path, tmp_path):
    def run_import(builder, **options):
        builder.write_file(extract_path)
        session.commit()
        session.expire_all()
        return import_extract(session_factory, extract_path, tmp_path, **options)

    return run_import
