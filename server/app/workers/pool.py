"""Bounds the number of running workers, the number of waiting requests, and the wait."""

import asyncio
import math
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date

from app.errors import ApiError
from app.extraction.schemas import ExtractionOptions
from app.settings import Settings
from app.uploads import Upload
from app.workers.process import run_worker
from app.workers.protocol import Job


def create_job(upload: Upload, today: date, settings: Settings) -> Job:
    return Job(
        options=ExtractionOptions(
            department=upload.department,
            match_terms=upload.match_terms,
            today=today,
            max_page_count=settings.max_page_count,
            max_scan_page_count=settings.max_scan_page_count,
            ocr_process_count=settings.ocr_process_count,
        ),
        max_memory_bytes=settings.worker_memory_bytes,
        max_cpu_seconds=math.ceil(settings.request_timeout_seconds * settings.ocr_process_count),
    )


class WorkerPool:
    def __init__(self, settings: Settings, worker_module: str = "app.workers") -> None:
        self._settings = settings
        self._worker_module = worker_module
        self._free_workers = asyncio.Semaphore(settings.worker_count)
        self._admitted_count = 0

    @contextmanager
    def admit_request(self) -> Iterator[None]:
        """Hold a queue slot. Taking it before the upload is read bounds the memory that uploads occupy."""
        if self._admitted_count >= self._settings.worker_count + self._settings.max_queue_length:
            raise ApiError("server_busy", f"The queue is at max_queue_length={self._settings.max_queue_length}")
        self._admitted_count += 1
        try:
            yield
        finally:
            self._admitted_count -= 1

    async def run_extraction(self, upload: Upload, today: date) -> bytes:
        """Wait for a free worker and return its `ExtractionResult` JSON."""
        await self._acquire_worker()
        try:
            return await run_worker(self._worker_module, create_job(upload, today, self._settings), upload.pdf_bytes)
        finally:
            self._free_workers.release()

    async def _acquire_worker(self) -> None:
        timeout_seconds = self._settings.queue_timeout_seconds
        try:
            async with asyncio.timeout(timeout_seconds):
                await self._free_workers.acquire()
        except TimeoutError:
            raise ApiError("server_busy", f"No worker was free within {timeout_seconds:g} seconds") from None
