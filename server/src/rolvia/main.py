"""The API's entry point."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from rolvia.adapters.production import create_production_services
from rolvia.allocator import limit_malloc_arenas
from rolvia.auth.router import router as auth_router
from rolvia.body_limit import BodyLimitMiddleware
from rolvia.contributions.router import router as contributions_router
from rolvia.database import create_database_engine, create_read_engine, create_session_factory
from rolvia.errors import register_error_handlers
from rolvia.health.router import router as health_router
from rolvia.live_updates.router import router as live_updates_router
from rolvia.log_filters import install_log_filters
from rolvia.measurements.router import router as measurements_router
from rolvia.moderation.router import router as moderation_router
from rolvia.osm.router import router as osm_router
from rolvia.photos.router import router as photos_router
from rolvia.photos.schemas import MAX_UPLOAD_BYTES
from rolvia.places.router import router as places_router
from rolvia.reports.router import router as reports_router
from rolvia.routing.router import router as routing_router
from rolvia.schemas import ErrorResponse
from rolvia.search.router import router as search_router
from rolvia.services import AppContext, Services
from rolvia.settings import Settings
from rolvia.users.router import router as users_router

ROUTERS = (
    health_router,
    auth_router,
    users_router,
    places_router,
    measurements_router,
    photos_router,
    reports_router,
    contributions_router,
    moderation_router,
    search_router,
    routing_router,
    live_updates_router,
    osm_router,
)


@asynccontextmanager
async def freeze_startup_objects(_app: FastAPI) -> AsyncIterator[None]:
    # Each full garbage collection would otherwise scan the objects of every imported module.
    gc.freeze()
    yield


def create_api() -> FastAPI:
    """Return the routes and middleware without a context, which is enough for OpenAPI."""
    app = FastAPI(
        title="Rolvia API",
        version=version("rolvia"),
        lifespan=freeze_startup_objects,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # Both pages load their scripts from a hosted CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={"/photos": MAX_UPLOAD_BYTES})
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    limit_malloc_arenas()
    install_log_filters()
    app = create_api()
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    app.state.context = AppContext(settings, services, session_factory)
    read_engine = create_read_engine(settings.database_url)
    app.state.read_session_factory = create_session_factory(read_engine)
    return app


def create_production_app() -> FastAPI:
    """Serve it with `uvicorn --factory rolvia.main:create_production_app`."""
    return create_app(Settings(), create_production_services())
