from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import SessionDep
from app.error_responses import describe_errors
from app.schemas import Health

router = APIRouter()


@router.get("/health", responses=describe_errors("server_error", "database_unavailable"))
def get_health(session: SessionDep) -> Health:
    """Succeeds when the server can reach its database."""
    session.execute(select(1))
    return Health(status="ok")
