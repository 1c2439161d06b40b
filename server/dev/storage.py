"""An ObjectStorage on a directory."""

from pathlib import Path
from urllib.parse import quote
from uuid import uuid4


class FileSystemStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    def get_path(self, key: str) -> Path:
        # Keys are flat, as in S3: a slash in key is not a directory separator.
        return self.directory / quote(key, safe="")

    def put_object(self, key: str, content: bytes, content_type: str) -> None:
        # Renaming is atomic, so a concurrent get_object never reads a partial file.
        temporary_path = self.directory / f"{uuid4()}.tmp"
        temporary_path.write_bytes(content)
        temporary_path.replace(self.get_path(key))

    def get_object(self, key: str) -> bytes | None:
        try:
            return self.get_path(key).read_bytes()
        except FileNotFoundError:
            return None

    def delete_object(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)
