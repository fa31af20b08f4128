"""The development application: production plus CORS and a route that grants subscriptions. Never deploy it."""

from typing import Annotated

from fastapi import APIRouter, Body, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.dependencies import AllowanceDep, InstallId, SessionDep, TodayDep
from app.main import create_app
from app.models import Plan
from app.schemas import Entitlement
from app.settings import Settings
from app.subscriptions import grant_subscription

router = APIRouter()


@router.put("/dev/subscription")
def put_subscription(
    plan: Annotated[Plan, Body(embed=True)],
    install_id: InstallId,
    session: SessionDep,
    today: TodayDep,
    allowance: AllowanceDep,
) -> Entitlement:
    """Records a purchase of the app's billing stand-in."""
    grant_subscription(session, install_id, plan, today)
    return allowance.get_entitlement()


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    app = create_app(settings)
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    app.include_router(router)
    return app
