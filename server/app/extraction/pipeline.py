"""Runs the extraction stages in order."""

import pypdfium2 as pdfium

from app.extraction.errors import ExtractionError
from app.extraction.pdf_text import open_document, read_text_pages
from app.extraction.schemas import ExtractionOptions, ExtractionResult


def extract_schedule(pdf_bytes: bytes, options: ExtractionOptions) -> ExtractionResult:
    """Read `pdf_bytes` without writing a file. Raises `ExtractionError` for a PDF that cannot be read."""
    with open_document(pdf_bytes, options.max_page_count) as document:
        try:
            pages = read_text_pages(document)
        except pdfium.PdfiumError as error:
            raise ExtractionError("corrupt_pdf", "PDFium cannot load a page") from error
    return ExtractionResult(kind="schedule", page_count=len(pages), days=[], scenes=[], confidence=0, scan_pages=[])
