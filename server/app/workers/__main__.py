"""The entry point of a worker process."""

import sys

from app.extraction.pipeline import extract_schedule
from app.workers.runtime import process_job

if __name__ == "__main__":
    sys.exit(process_job(extract_schedule))
