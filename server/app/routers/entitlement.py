from fastapi import APIRouter, Response

from app.dependencies import AllowanceDep
from app.error_responses import describe_errors
from app.schemas import Entitlement

router = APIRouter()


@router.get("/entitlement", responses=describe_errors("invalid_request", "server_error", "database_unavailable"))
def get_entitlement(allowance: AllowanceDep, response: Response) -> Entitlement:
    """Returns the install's subscription and its use of the allowance. An unknown install is inactive."""
    # Every install requests the same URL, so a shared cache would serve one install's answer to another.
    response.headers["Cache-Control"] = "no-store"
    return allowance.get_entitlement()
