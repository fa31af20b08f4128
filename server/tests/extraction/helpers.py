"""Builders for the pages, options and PDFs that the extraction tests read."""

import io
import json
import re
from pathlib import Path

import pypdfium2 as pdfium
from PIL import Image

from app.extraction.layout import Page, Word
from app.extraction.pipeline import extract_from_pages
from app.extraction.schemas import ExtractionOptions

FIXTURES_DIRECTORY = Path(__file__).parents[3] / "fixtures"
A4_SIZE = (595, 842)
LETTER_SIZE = (612, 792)
FONT_SIZE = 10
CHARACTER_WIDTH = 5
LINE_HEIGHT = 12


def create_options(**overrides):
    defaults = {
        "department": "Camera",
        "match_terms": [],
        "today": "2027-05-17",
        "max_page_count": 60,
        "max_scan_page_count": 30,
        "ocr_process_count": 2,
    }
    return ExtractionOptions(**(defaults | overrides))


def create_page(text, number=1, size=A4_SIZE):
    """Position `text` as if it were set in a fixed-width font. Two or more spaces separate cells."""
    words = [
        Word(match[0], match.start() * CHARACTER_WIDTH, top, match.end() * CHARACTER_WIDTH, top + FONT_SIZE)
        for top, line in ((index * LINE_HEIGHT, line) for index, line in enumerate(text.splitlines()))
        for match in re.finditer(r"\S+", line)
    ]
    return Page(number, *size, words)


def extract_text(*page_texts, size=A4_SIZE, **option_overrides):
    pages = [create_page(text, number, size) for number, text in enumerate(page_texts, 1)]
    return extract_from_pages(pages, create_options(**option_overrides))


def extract_call_sheet(body, **option_overrides):
    return extract_text(f"CALL SHEET   Monday 7 June 2027   Day 1 of 20\n\n\n\n{body}", **option_overrides)


def list_scene_numbers(result, day):
    return [scene.number for scene in result.scenes if scene.shoot_day_id == day.id]


def list_fixture_names(pattern="*.pdf"):
    return sorted(
        str(path.relative_to(FIXTURES_DIRECTORY).with_suffix("")) for path in FIXTURES_DIRECTORY.glob(pattern)
    )


def read_fixture_pdf(name):
    return (FIXTURES_DIRECTORY / f"{name}.pdf").read_bytes()


def read_fixture_expectation(name):
    return json.loads((FIXTURES_DIRECTORY / f"{name}.json").read_text())


def render_fixture(name):
    return pdfium.PdfDocument(read_fixture_pdf(name))[0].render(scale=200 / 72, grayscale=True).to_pil()


def create_scan_pdf(*images):
    buffer = io.BytesIO()
    Image.init()  # Pillow's PDF writer needs the JPEG plugin to be loaded.
    images[0].save(buffer, "PDF", save_all=True, append_images=images[1:], resolution=200)
    return buffer.getvalue()


def join_pdfs(*pdf_bytes_list):
    document, buffer = pdfium.PdfDocument.new(), io.BytesIO()
    for pdf_bytes in pdf_bytes_list:
        document.import_pages(pdfium.PdfDocument(pdf_bytes))
    document.save(buffer)
    return buffer.getvalue()
