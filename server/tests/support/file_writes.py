"""Detects files that Python opens for writing. As a script, it is the real worker and fails on such a file."""

import os
import sys
from contextlib import contextmanager

from app.extraction.pipeline import extract_schedule
from app.workers.runtime import process_job


@contextmanager
def record_written_paths():
    written_paths = []
    is_recording = True

    def record_event(event, arguments):
        if is_recording and event == "open":
            path, _, flags = arguments
            is_open_descriptor = isinstance(path, int)
            if flags & (os.O_WRONLY | os.O_RDWR) and not is_open_descriptor and path != os.devnull:
                written_paths.append(path)

    sys.addaudithook(record_event)  # An audit hook cannot be removed.
    try:
        yield written_paths
    finally:
        is_recording = False


def extract_without_writing(pdf_bytes, options):
    with record_written_paths() as written_paths:
        result = extract_schedule(pdf_bytes, options)
    assert written_paths == []
    return result


if __name__ == "__main__":
    sys.exit(process_job(extract_without_writing))
