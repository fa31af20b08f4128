"""The production application: `uvicorn --factory app.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from app.database import create_database_engine
from app.error_responses import EXCEPTION_HANDLERS
from app.routers import entitlement, extract, health
from app.settings import Settings
from app.workers.pool import WorkerPool


@asynccontextmanager
async def dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = FastAPI(
        title="Callslate API",
        version="1.0.0",
        exception_handlers=EXCEPTION_HANDLERS,
        generate_unique_id_function=lambda route: route.name,
        lifespan=dispose_engine_on_shutdown,
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.worker_pool = WorkerPool(settings)

    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.include_router(health.router)
    app.include_router(entitlement.router, prefix="/v1")
    app.include_router(extract.router, prefix="/v1")
    return app
