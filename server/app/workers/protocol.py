"""The messages between the server and a worker process.

Standard input carries one line of `Job` JSON and then the PDF. The exit code says what standard output holds.
"""

from enum import IntEnum

from pydantic import BaseModel

from app.extraction.errors import ExtractionErrorCode
from app.extraction.schemas import ExtractionOptions


class ExitCode(IntEnum):
    SUCCESS = 0  # `ExtractionResult` JSON
    REFUSAL = 10  # `Refusal` JSON
    EXCEPTION = 11  # a traceback without the exception's message


class Job(BaseModel):
    options: ExtractionOptions
    max_memory_bytes: int
    max_cpu_seconds: int


class Refusal(BaseModel):
    code: ExtractionErrorCode
    message: str
    details: dict[str, int] = {}


OUT_OF_MEMORY_REFUSAL = Refusal(code="too_much_content", message="Reading the PDF exceeds the worker's memory limit")
