"""Values that FastAPI injects into routes."""

from collections.abc import Iterator
from datetime import date
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlalchemy.orm import Session

from app.allowance import Allowance
from app.clock import get_today
from app.settings import Settings
from app.workers.pool import WorkerPool


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_worker_pool(request: Request) -> WorkerPool:
    return cast(WorkerPool, request.app.state.worker_pool)


def get_session(request: Request) -> Iterator[Session]:
    with Session(request.app.state.engine) as session:
        yield session


InstallId = Annotated[UUID, Header(alias="X-Install-Id", description="The anonymous ID of one install of the app.")]
SessionDep = Annotated[Session, Depends(get_session)]
SettingsDep = Annotated[Settings, Depends(get_settings)]
TodayDep = Annotated[date, Depends(get_today)]
WorkerPoolDep = Annotated[WorkerPool, Depends(get_worker_pool)]


async def get_allowance(
    session: SessionDep, install_id: InstallId, settings: SettingsDep, today: TodayDep
) -> Allowance:
    return Allowance(session, install_id, settings.advanced_limit, today)


AllowanceDep = Annotated[Allowance, Depends(get_allowance)]
