"""Runs the extraction stages in order: positioned text, rows and cells, sections, dates, days."""

import datetime
from collections.abc import Iterator

import pypdfium2 as pdfium

from app.extraction.day_out_of_days import split_grid_sections
from app.extraction.day_tables import label_table_rows
from app.extraction.days import DocumentContext, build_day
from app.extraction.errors import ExtractionError
from app.extraction.layout import Page
from app.extraction.my_call import create_user_matcher
from app.extraction.pdf_text import open_document, read_text_pages
from app.extraction.resolve_dates import ResolvedDate, is_us_paper, resolve_dates
from app.extraction.rows import build_rows
from app.extraction.scans.detection import find_scan_page_numbers
from app.extraction.scenes.assembly import read_scene_layout
from app.extraction.schemas import ExtractionOptions, ExtractionResult, ScanPage, TextItem
from app.extraction.sections import TITLE_ROW_COUNT, Section, split_sections
from app.extraction.titles import find_colour, find_issue_date


def extract_schedule(pdf_bytes: bytes, options: ExtractionOptions) -> ExtractionResult:
    """Read `pdf_bytes` without writing a file. Raises `ExtractionError` when it is unreadable or has no shoot day."""
    return extract_from_pages(read_pages(pdf_bytes, options), options)


def read_pages(pdf_bytes: bytes, options: ExtractionOptions) -> list[Page]:
    """Return the words of every page, from its text layer or else through OCR."""
    try:
        with open_document(pdf_bytes, options.max_page_count) as document:
            pages = read_text_pages(document)
            if scan_page_numbers := find_scan_page_numbers(document, pages, options.max_scan_page_count):
                # Imported here because OpenCV adds to the start time and memory of every worker that loads it.
                from app.extraction.scans.recognition import recognise_pages

                for page in recognise_pages(document, scan_page_numbers, options):
                    pages[page.number - 1] = page
    except pdfium.PdfiumError as error:
        raise ExtractionError("corrupt_pdf", "PDFium cannot load a page") from error
    return pages


def extract_from_pages(pages: list[Page], options: ExtractionOptions) -> ExtractionResult:
    rows = [row for page in pages for row in build_rows(page)]
    title_rows = rows[:TITLE_ROW_COUNT]
    grid_sections = split_grid_sections(rows)
    rows = label_table_rows(rows)
    kind, sections = ("schedule", grid_sections) if grid_sections else split_sections(rows)
    prefers_month_first = is_us_paper(pages[0])
    user_matcher = create_user_matcher(options.department, options.match_terms)
    context = DocumentContext(title_rows, read_scene_layout(rows), user_matcher)
    days_with_scenes = [
        build_day(section, date, context)
        for section, date in _resolve_section_dates(sections, options.today, prefers_month_first)
    ]
    if not days_with_scenes:
        raise ExtractionError("no_days_found", f"No dated shoot day in page_count={len(pages)} pages")
    colour, colour_name = find_colour(title_rows)
    return ExtractionResult(
        kind=kind,
        colour=colour,
        colour_name=colour_name,
        issue_date=find_issue_date(title_rows, options.today, prefers_month_first),
        page_count=len(pages),
        days=[day for day, _ in days_with_scenes],
        scenes=[scene for _, scenes in days_with_scenes for scene in scenes],
        confidence=min(day.confidence for day, _ in days_with_scenes),
        scan_pages=[_convert_scan_page(page) for page in pages if page.is_scan],
    )


def _resolve_section_dates(
    sections: list[Section], today: datetime.date, prefers_month_first: bool
) -> Iterator[tuple[Section, ResolvedDate]]:
    """Omit a date that does not exist, and an advance day that is left over from an earlier call sheet."""
    dates = resolve_dates([section.date for section in sections], today, prefers_month_first)
    main_date = datetime.date.min
    for section, date in zip(sections, dates, strict=True):
        if date and not section.is_advance:
            main_date = date.value
        if date and (not section.is_advance or date.value > main_date):
            yield section, date


def _convert_scan_page(page: Page) -> ScanPage:
    items = [
        TextItem(
            text=word.text,
            x=round(word.left, 1),
            y=round(word.top, 1),
            width=round(word.right - word.left, 1),
            height=round(word.height, 1),
            confidence=round(word.confidence, 2),
        )
        for word in page.words
    ]
    return ScanPage(page_number=page.number, width=page.width, height=page.height, items=items)
