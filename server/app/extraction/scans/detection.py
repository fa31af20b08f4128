"""Decides which pages need OCR, and refuses those that would cost too much. Imports neither NumPy nor OpenCV."""

import math
from contextlib import closing

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from app.extraction.content_limits import MAX_PAGE_PIXEL_COUNT, validate_count
from app.extraction.errors import ExtractionError
from app.extraction.layout import Page

# A scanner app or a distribution service stamps a few words of real text on a scan.
MAX_STAMP_WORD_COUNT = 25
# Smaller images are logos.
MIN_SCAN_AREA_RATIO = 0.25
# Text that was converted to outlines has one path for each word or letter.
MIN_OUTLINED_TEXT_PATH_COUNT = 200


def find_scan_page_numbers(document: pdfium.PdfDocument, pages: list[Page], max_scan_page_count: int) -> list[int]:
    page_numbers = [
        page.number for page in pages if len(page.words) <= MAX_STAMP_WORD_COUNT and _is_scan(document, page)
    ]
    validate_scan_page_count(len(page_numbers), max_scan_page_count)
    return page_numbers


def validate_scan_page_count(scan_page_count: int, max_scan_page_count: int) -> None:
    if scan_page_count > max_scan_page_count:
        raise ExtractionError(
            "scan_too_long",
            f"scan_page_count={scan_page_count} exceeds max_scan_page_count={max_scan_page_count}",
            {"maxPageCount": max_scan_page_count},
        )


def _is_scan(document: pdfium.PdfDocument, page: Page) -> bool:
    # An open page would be closed by the garbage collector, perhaps while an OCR thread is using PDFium.
    with closing(document[page.number - 1]) as pdf_page:
        return _has_scan_content(list(pdf_page.get_objects()), page)


def _has_scan_content(page_objects: list[pdfium.PdfObject], page: Page) -> bool:
    images = [item for item in page_objects if item.type == pdfium_c.FPDF_PAGEOBJ_IMAGE]
    pixel_count = sum(math.prod(image.get_px_size()) for image in images)
    validate_count("page_pixel_count", pixel_count, MAX_PAGE_PIXEL_COUNT)
    if sum(map(_measure_area, images)) > MIN_SCAN_AREA_RATIO * page.width * page.height:
        return True
    path_count = sum(item.type == pdfium_c.FPDF_PAGEOBJ_PATH for item in page_objects)
    return not page.words and path_count >= MIN_OUTLINED_TEXT_PATH_COUNT


def _measure_area(page_object: pdfium.PdfObject) -> float:
    """Return the area of the object's unit square on the page, through every form XObject that contains it."""
    matrix = page_object.get_matrix()
    area: float = abs(matrix.a * matrix.d - matrix.b * matrix.c)
    return area * _measure_area(page_object.container) if page_object.container else area
