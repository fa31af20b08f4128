from typing import get_args

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from app.cancellation import cancel_on_disconnect, enforce_deadline
from app.dependencies import AllowanceDep, SettingsDep, TodayDep, WorkerPoolDep
from app.error_responses import describe_errors
from app.extraction.errors import ExtractionErrorCode
from app.extraction.schemas import ExtractionResult
from app.uploads import UPLOAD_REQUEST_BODY, read_upload

router = APIRouter()

ERROR_RESPONSES = describe_errors(
    *get_args(ExtractionErrorCode),
    "invalid_request",
    "subscription_required",
    "file_too_large",
    "allowance_used",
    "server_error",
    "server_busy",
    "database_unavailable",
    "timeout",
)


@router.post(
    "/extract",
    response_model=ExtractionResult,
    responses=ERROR_RESPONSES,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def extract_schedule(
    request: Request, allowance: AllowanceDep, worker_pool: WorkerPoolDep, settings: SettingsDep, today: TodayDep
) -> Response:
    """Reads a schedule PDF and discards it. Only a successful extraction counts against the allowance."""
    async with enforce_deadline(settings.request_timeout_seconds):
        await run_in_threadpool(allowance.require_remaining)
        with worker_pool.admit_request():
            upload = await read_upload(request, settings.max_file_bytes)
            result_json = await cancel_on_disconnect(request, worker_pool.run_extraction(upload, today))
    await run_in_threadpool(allowance.record_extraction)
    # The worker serialised the result; parsing a long scan's words again would block the event loop.
    return Response(result_json, media_type="application/json")
