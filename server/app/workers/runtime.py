"""The worker's side of the protocol: runs one extraction under resource limits."""

import os
import resource
import sys
import traceback
from collections.abc import Callable

from app.extraction.errors import ExtractionError
from app.extraction.schemas import ExtractionOptions, ExtractionResult
from app.workers.protocol import OUT_OF_MEMORY_REFUSAL, ExitCode, Job, Refusal

Extractor = Callable[[bytes, ExtractionOptions], ExtractionResult]


def apply_resource_limits(job: Job) -> None:
    """Limit this process and the Tesseract processes that it starts."""
    resource.setrlimit(resource.RLIMIT_FSIZE, (0, 0))
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # Ends a looping worker whose server died before it could enforce the deadline.
    resource.setrlimit(resource.RLIMIT_CPU, (job.max_cpu_seconds, job.max_cpu_seconds))
    if sys.platform == "linux":  # macOS rejects an address space limit of this size.
        resource.setrlimit(resource.RLIMIT_AS, (job.max_memory_bytes, job.max_memory_bytes))


def format_redacted_traceback(error: Exception) -> str:
    """Return the stack frames and the type of `error`. Its message is left out, because it can quote the PDF."""
    return "".join(traceback.format_tb(error.__traceback__)) + type(error).__name__


def run_extractor(extractor: Extractor, pdf_bytes: bytes, options: ExtractionOptions) -> tuple[ExitCode, str]:
    try:
        return ExitCode.SUCCESS, extractor(pdf_bytes, options).model_dump_json(by_alias=True)
    except ExtractionError as error:
        refusal = Refusal(code=error.code, message=error.message, details=error.details)
        return ExitCode.REFUSAL, refusal.model_dump_json()
    except MemoryError:
        return ExitCode.REFUSAL, OUT_OF_MEMORY_REFUSAL.model_dump_json()
    except Exception as error:
        return ExitCode.EXCEPTION, format_redacted_traceback(error)


def silence_standard_streams() -> None:
    """Discard what libraries print from now on, because it can quote the PDF. Start-up errors still reach the log."""
    null_descriptor = os.open(os.devnull, os.O_WRONLY)
    for stream in (sys.stdout, sys.stderr):
        os.dup2(null_descriptor, stream.fileno())


def process_job(extractor: Extractor) -> ExitCode:
    # A private copy of the pipe to the server: no library prints to it, and no child process keeps it open.
    with os.fdopen(os.dup(sys.stdout.fileno()), "wb") as output_pipe:
        silence_standard_streams()
        job = Job.model_validate_json(sys.stdin.buffer.readline())
        apply_resource_limits(job)
        exit_code, output = run_extractor(extractor, sys.stdin.buffer.read(), job.options)
        output_pipe.write(output.encode())
    return exit_code
