"""Server configuration. Each field is read from the environment variable of the same name in upper case."""

import os

from pydantic import NonNegativeInt, PositiveFloat, PositiveInt
from pydantic_settings import BaseSettings

CORES_PER_WORKER = 2


class Settings(BaseSettings):
    database_url: str = "postgresql://127.0.0.1:5432/callslate"
    advanced_limit: NonNegativeInt = 10

    max_file_bytes: PositiveInt = 20 * 1024**2
    max_page_count: PositiveInt = 60
    max_scan_page_count: PositiveInt = 30

    request_timeout_seconds: PositiveFloat = 55
    queue_timeout_seconds: PositiveFloat = 25
    max_queue_length: NonNegativeInt = 20
    worker_count: PositiveInt = max(1, (os.cpu_count() or 1) // CORES_PER_WORKER)
    worker_memory_bytes: PositiveInt = 2 * 1024**3
    ocr_process_count: PositiveInt = CORES_PER_WORKER
