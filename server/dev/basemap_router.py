"""Serves the preview's basemap."""

from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from pathlib import Path
from threading import Lock

from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.basemap import write_basemap


def create_basemap_router(extract_path: Path, basemap_path: Path) -> APIRouter:
    """Return a router that writes basemap_path on the first request, unless it exists."""
    router = APIRouter(include_in_schema=False)
    write_lock = Lock()

    @router.get("/dev/basemap.geojson")
    def get_basemap() -> FileResponse:
        with write_lock:
            if not basemap_path.exists():
                temporary_path = basemap_path.with_suffix(".tmp")
                # pyosmium holds the GIL, so a thread would stall every other request.
                with ProcessPoolExecutor(1, get_context("spawn")) as executor:
                    executor.submit(write_basemap, extract_path, temporary_path).result()
                temporary_path.replace(basemap_path)
        return FileResponse(
            basemap_path, media_type="application/geo+json", headers={"Cache-Control": "no-cache"}
        )

    return router
