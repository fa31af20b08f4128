"""Runs Tesseract through pipes, so that neither the image nor its text reaches the disk."""

import csv
import os
import subprocess
from enum import IntEnum

import cv2
from cv2.typing import MatLike

from app.extraction.layout import Word

POINTS_PER_INCH = 72


class SegmentationMode(IntEnum):
    SINGLE_BLOCK = 6
    SPARSE_TEXT = 11


def run_tesseract(image: MatLike, pixels_per_point: float, mode: SegmentationMode) -> list[list[Word]]:
    """Return the lines of words in `image`, positioned in points."""
    dpi = round(pixels_per_point * POINTS_PER_INCH)
    process = subprocess.run(
        ["tesseract", "stdin", "stdout", "--psm", str(mode), "--dpi", str(dpi), "-c", "tessedit_do_invert=0", "tsv"],
        input=cv2.imencode(".pgm", image)[1].tobytes(),
        capture_output=True,
        check=True,
        # Pages run in parallel, and OpenMP threads within a page make it several times slower.
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
    )
    lines: dict[tuple[str, str, str], list[Word]] = {}
    for record in csv.DictReader(process.stdout.decode().splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE):
        if text := record["text"].strip():
            left, top, width, height = (
                int(record[key]) / pixels_per_point for key in ("left", "top", "width", "height")
            )
            word = Word(text, left, top, left + width, top + height, max(0, float(record["conf"])) / 100)
            lines.setdefault((record["block_num"], record["par_num"], record["line_num"]), []).append(word)
    return list(lines.values())
