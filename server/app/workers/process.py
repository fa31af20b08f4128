"""The server's side of the protocol: starts one process for a PDF, and leaves none behind."""

import asyncio
import logging
import os
import signal
import sys
from contextlib import suppress
from pathlib import Path

from app.errors import ApiError
from app.workers.protocol import OUT_OF_MEMORY_REFUSAL, ExitCode, Job, Refusal

logger = logging.getLogger(__name__)

SERVER_DIRECTORY = Path(__file__).parents[2]

# A low priority keeps the other routes fast while every core is extracting.
LOW_PRIORITY_COMMAND = ("nice", "-n", "10")

# A worker parses untrusted files, so it does not inherit DATABASE_URL or any other secret.
INHERITED_VARIABLES = ("PATH", "LD_LIBRARY_PATH", "TESSDATA_PREFIX")

# Pages run in parallel, so thread pools inside the native libraries would only compete with each other.
FIXED_VARIABLES = {"OMP_THREAD_LIMIT": "1", "OPENBLAS_NUM_THREADS": "1", "PYTHONDONTWRITEBYTECODE": "1"}

# PDFium ends its process with one of these signals, depending on the platform, when an allocation fails.
OUT_OF_MEMORY_EXIT_CODES = (-signal.SIGABRT, -signal.SIGILL, -signal.SIGTRAP)


async def start_worker(worker_module: str) -> asyncio.subprocess.Process:
    inherited_variables = {name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ}
    return await asyncio.create_subprocess_exec(
        *LOW_PRIORITY_COMMAND,
        sys.executable,
        "-m",
        worker_module,
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        cwd=SERVER_DIRECTORY,
        env=inherited_variables | FIXED_VARIABLES,
        # Not a new session: Linux shares the CPU equally between sessions, whatever their priority.
        process_group=0,
    )


def convert_refusal(refusal: Refusal) -> ApiError:
    return ApiError(refusal.code, refusal.message, refusal.details)


def parse_worker_output(exit_code: int | None, output: bytes) -> bytes:
    if exit_code == ExitCode.SUCCESS:
        return output
    if exit_code == ExitCode.REFUSAL:
        raise convert_refusal(Refusal.model_validate_json(output))
    if exit_code in OUT_OF_MEMORY_EXIT_CODES:
        raise convert_refusal(OUT_OF_MEMORY_REFUSAL)
    # Any other output can be part of a result, which must not be logged.
    redacted_traceback = output.decode() if exit_code == ExitCode.EXCEPTION else ""
    logger.error("An extraction worker failed with exit_code=%s\n%s", exit_code, redacted_traceback)
    raise ApiError("server_error", "The extraction worker failed")


async def run_worker(worker_module: str, job: Job, pdf_bytes: bytes) -> bytes:
    """Return `ExtractionResult` JSON or raise `ApiError`. Cancellation kills the worker and its child processes."""
    process = await start_worker(worker_module)
    try:
        output, _ = await process.communicate(job.model_dump_json().encode() + b"\n" + pdf_bytes)
    finally:
        # For a group that has already exited, Linux raises the first error and macOS the second.
        with suppress(ProcessLookupError, PermissionError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.communicate()
    return parse_worker_output(process.returncode, output)
