"""A worker with the real runtime and limits, whose behaviour the uploaded bytes select."""

import os
import resource
import subprocess
import sys
import tempfile

from app.extraction.errors import ExtractionError
from app.extraction.schemas import ExtractedDay, ExtractionResult
from app.workers.runtime import process_job


def write_temporary_file(content):
    with tempfile.TemporaryFile(dir="/tmp", buffering=0) as temporary_file:
        temporary_file.write(content)


def extract_stub_schedule(pdf_bytes, options):
    behaviour, _, argument = pdf_bytes.decode(errors="replace").partition(" ")
    notes = None
    match behaviour:
        case "echo_options":
            notes = options.model_dump_json()
        case "echo_variable":
            notes = os.environ.get(argument)
        case "echo_memory_limit":
            notes = str(resource.getrlimit(resource.RLIMIT_AS)[0])
        case "refuse":
            raise ExtractionError(argument, "The stub worker refused", {"maxPageCount": 30})
        case "hang":
            subprocess.run(["sleep", "120"])
        case "loop":
            while True:
                pass
        case "allocate":
            bytearray(int(argument))
        case "write_file":
            write_temporary_file(pdf_bytes)
        case "print":
            for stream in (sys.stdout, sys.stderr):
                print(argument, options.match_terms, file=stream, flush=True)
        case "raise":
            raise ValueError(argument, options.match_terms)
    days = [ExtractedDay(date=options.today, notes=notes)]
    return ExtractionResult(kind="schedule", page_count=1, days=days, scenes=[], confidence=1, scan_pages=[])


if __name__ == "__main__":
    sys.exit(process_job(extract_stub_schedule))
