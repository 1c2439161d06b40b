"""The reasons for which an import is refused. A refused import changes nothing."""


class OsmImportError(Exception):
    """The message is one line, for the operator."""


class InvalidExtractError(OsmImportError):
    pass


class ConcurrentImportError(OsmImportError):
    pass


class MassClosureError(OsmImportError):
    pass
