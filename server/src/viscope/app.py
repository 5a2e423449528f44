from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter, Semaphore, to_thread
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import RedirectResponse
from fastapi.staticfiles import StaticFiles
from sqlalchemy.orm import sessionmaker

from viscope import health
from viscope.ai.language_model.completion import load_model_client
from viscope.ai.router import router as ai_router
from viscope.auth.mailer import Mailer
from viscope.auth.router import router as auth_router
from viscope.body_limit import BodyLimitMiddleware
from viscope.calibrations.router import router as calibrations_router
from viscope.changes.router import router as changes_router
from viscope.context import AppContext
from viscope.database import POOL_SIZE, create_database_engine
from viscope.error_handlers import register_error_handlers
from viscope.errors import ErrorBody
from viscope.jobs.scheduler import create_scheduler
from viscope.logs import RequestLogMiddleware
from viscope.media.router import router as media_router
from viscope.media.store import MediaStore
from viscope.organizations.router import router as organizations_router
from viscope.presets.router import router as presets_router
from viscope.quotas.data_quota import DataQuota
from viscope.rate_limits.service import RateLimiter
from viscope.realtime.hub import run_hub
from viscope.realtime.openapi import RealtimeApi
from viscope.realtime.router import router as realtime_router
from viscope.rooms.anchor_router import router as anchors_router
from viscope.rooms.router import router as rooms_router
from viscope.runs.router import router as runs_router
from viscope.settings import Settings
from viscope.simulations.router import router as simulations_router
from viscope.tasks.router import router as tasks_router
from viscope.users.router import router as users_router
from viscope.workstations.pairing_router import router as pairing_router
from viscope.workstations.router import router as workstations_router

MAIL_THREAD_COUNT = 10

ROUTERS = [
    health.router,
    auth_router,
    users_router,
    presets_router,
    simulations_router,
    calibrations_router,
    runs_router,
    media_router,
    changes_router,
    organizations_router,
    tasks_router,
    rooms_router,
    anchors_router,
    workstations_router,
    pairing_router,
    realtime_router,
    ai_router,
]


def create_api() -> FastAPI:
    """The routes alone, which is all that the OpenAPI document needs."""
    app = RealtimeApi(
        title="Viscope",
        version="1.1.0",
        lifespan=run_background_work,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings, mailer: Mailer, media_store: MediaStore) -> FastAPI:
    load_model_client(settings)
    app = create_api()
    app.state.engine = create_database_engine(settings.database_url)
    session_factory = sessionmaker(app.state.engine, expire_on_commit=False)
    app.state.context = AppContext(
        settings=settings,
        session_factory=session_factory,
        session_semaphore=Semaphore(POOL_SIZE),
        mailer=mailer,
        mail_thread_limiter=CapacityLimiter(MAIL_THREAD_COUNT),
        media_store=media_store,
        rate_limiter=RateLimiter(session_factory, settings.secret_key),
        data_quota=DataQuota(settings),
    )
    app.add_middleware(BodyLimitMiddleware, settings.secret_key)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Content-Range", "Retry-After"],
    )
    if settings.workstation_directory is not None:
        app.mount("/workstation", StaticFiles(directory=settings.workstation_directory, html=True))
        app.add_route("/", lambda _: RedirectResponse("/workstation/"))
    return app


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    scheduler.start()
    try:
        async with run_hub(context.session_factory, context.settings.redis_url) as app.state.hub:
            yield
    finally:
        await to_thread.run_sync(scheduler.shutdown)
        app.state.engine.dispose()
