"""Recognises the words of scanned pages, several pages at a time."""

import math
import threading
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

import cv2
import numpy as np
import pypdfium2 as pdfium
from cv2.typing import MatLike

from app.extraction.layout import Page, Word
from app.extraction.rows import LABEL_MATCHER
from app.extraction.scans.corrections import correct_line
from app.extraction.scans.density import count_letters, scale_page_limit
from app.extraction.scans.detection import validate_scan_page_count
from app.extraction.scans.preprocessing import clean_image
from app.extraction.scans.tesseract import POINTS_PER_INCH, SegmentationMode, run_tesseract
from app.extraction.schemas import ExtractionOptions

# A phone's scanner states any page size, so each page is scaled to the area of A4. That also bounds its pixels.
PAGE_AREA = 595 * 842
# Call sheets are short and set in small type. Schedules are long, and must fit the deadline.
FINE_DPI = 300
FAST_DPI = 200
MAX_FINE_PAGES_PER_PROCESS = 3
# Block mode is about a quarter faster than sparse mode, and misreads more scene numbers.
MAX_SPARSE_PAGES_PER_PROCESS = 10
DENSITY_SAMPLE_COUNT = 4
# Sideways or upside-down text is read as noise of low confidence.
MIN_LEGIBLE_CONFIDENCE = 0.8
MIN_LEGIBLE_WORD_LENGTH = 3
MIN_LEGIBLE_RATIO = 0.25
ORIENTATION_CROP_SIZE = 220
EDGE_THRESHOLDS = (100, 200)


def recognise_pages(document: pdfium.PdfDocument, page_numbers: list[int], options: ExtractionOptions) -> list[Page]:
    cv2.setNumThreads(1)
    process_count = options.ocr_process_count
    pages_per_process = len(page_numbers) / process_count
    dpi = FINE_DPI if pages_per_process <= MAX_FINE_PAGES_PER_PROCESS else FAST_DPI
    is_short = pages_per_process <= MAX_SPARSE_PAGES_PER_PROCESS
    recogniser = PageRecogniser(
        document, dpi, SegmentationMode.SPARSE_TEXT if is_short else SegmentationMode.SINGLE_BLOCK
    )
    with ThreadPoolExecutor(process_count) as executor:
        if pages_per_process > MAX_FINE_PAGES_PER_PROCESS:
            sample_page_numbers = page_numbers[:: math.ceil(len(page_numbers) / DENSITY_SAMPLE_COUNT)]
            letter_counts = list(executor.map(recogniser.count_page_letters, sample_page_numbers))
            validate_scan_page_count(len(page_numbers), scale_page_limit(options.max_scan_page_count, letter_counts))
        return list(executor.map(recogniser.recognise_page, page_numbers))


class PageSettings(NamedTuple):
    quarter_turn_count: int
    mode: SegmentationMode


class PageRecogniser:
    def __init__(self, document: pdfium.PdfDocument, dpi: int, mode: SegmentationMode) -> None:
        self._document = document
        self._pdfium_lock = threading.Lock()  # PDFium is not thread-safe.
        self._pixels_per_point = dpi / POINTS_PER_INCH
        # The pages of one scan are usually alike, so the last settings that worked are tried first.
        self._settings = PageSettings(quarter_turn_count=0, mode=mode)

    def count_page_letters(self, page_number: int) -> int:
        scale = self._pixels_per_point
        return count_letters(clean_image(self._render_page(page_number), scale), scale)

    def recognise_page(self, page_number: int) -> Page:
        image = self._render_page(page_number)
        settings = self._settings
        page = self._read_image(image, page_number, settings)
        if (
            not _is_legible(page)
            and (turn_count := self._find_quarter_turn_count(image)) != settings.quarter_turn_count
        ):
            self._settings = settings = settings._replace(quarter_turn_count=turn_count)
            page = self._read_image(image, page_number, settings)
        # Sparse mode suits boxes and strips, but drops the lone numbers and letters that fill a grid.
        if settings.mode is SegmentationMode.SPARSE_TEXT and _is_day_out_of_days(page):
            self._settings = settings = settings._replace(mode=SegmentationMode.SINGLE_BLOCK)
            page = self._read_image(image, page_number, settings)
        return page

    def _render_page(self, page_number: int) -> MatLike:
        with self._pdfium_lock:
            pdf_page = self._document[page_number - 1]
            scale = self._pixels_per_point * math.sqrt(PAGE_AREA / math.prod(pdf_page.get_size()))
            bitmap = pdf_page.render(scale=scale, grayscale=True)
            image = np.array(bitmap.to_numpy())
            bitmap.close()
            pdf_page.close()
        return image

    def _read_image(self, image: MatLike, page_number: int, settings: PageSettings) -> Page:
        image, scale = _rotate_image(image, settings.quarter_turn_count), self._pixels_per_point
        lines = run_tesseract(clean_image(image, scale), scale, settings.mode)
        words = [word for line in lines for word in correct_line(line)]
        return Page(page_number, image.shape[1] / scale, image.shape[0] / scale, words, is_scan=True)

    def _find_quarter_turn_count(self, image: MatLike) -> int:
        """Read one crop in all four orientations. Tesseract's own orientation detection fails on grids."""
        crop = _crop_densest_area(image, round(ORIENTATION_CROP_SIZE * self._pixels_per_point))

        def measure_legibility(turn_count: int) -> int:
            clean_crop = clean_image(_rotate_image(crop, turn_count), self._pixels_per_point)
            lines = run_tesseract(clean_crop, self._pixels_per_point, SegmentationMode.SINGLE_BLOCK)
            return sum(map(_count_legible_characters, lines))

        return max(range(4), key=measure_legibility)


def _rotate_image(image: MatLike, quarter_turn_count: int) -> MatLike:
    return np.ascontiguousarray(np.rot90(image, quarter_turn_count))


def _crop_densest_area(image: MatLike, size: int) -> MatLike:
    edge_density = cv2.blur(cv2.Canny(image, *EDGE_THRESHOLDS), (size, size), borderType=cv2.BORDER_CONSTANT)
    _, _, _, centre = cv2.minMaxLoc(edge_density)
    return cv2.getRectSubPix(image, (size, size), centre)


def _is_day_out_of_days(page: Page) -> bool:
    return "dayOutOfDays" in LABEL_MATCHER.find_kinds(" ".join(word.text for word in page.words))


def _is_legible(page: Page) -> bool:
    return _count_legible_characters(page.words) > MIN_LEGIBLE_RATIO * sum(len(word.text) for word in page.words)


def _count_legible_characters(words: list[Word]) -> int:
    """A word that is taller than wide does not count: Tesseract also reads text that runs down the page."""
    return sum(
        len(word.text)
        for word in words
        if word.confidence >= MIN_LEGIBLE_CONFIDENCE
        and len(word.text) >= MIN_LEGIBLE_WORD_LENGTH
        and word.right - word.left > word.height
    )
