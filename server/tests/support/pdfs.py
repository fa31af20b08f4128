"""One-page PDFs for tests of the real worker."""

import io
import zlib

import pypdfium2 as pdfium

CALL_SHEET_CONTENT = b"""BT /F1 16 Tf 40 TL 60 760 Td
(CALL SHEET) Tj (Day 1 - Monday 7 June 2027) ' (Unit Call: 07:00) ' (Camera 06:30) ' (Wrap: 18:00) ' ET"""

PDF_TEMPLATE = b"""%%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> >> >> >> endobj
4 0 obj <</Filter /FlateDecode /Length %d>> stream
%b
endstream endobj
trailer <</Root 1 0 R>>
%%%%EOF
"""


def create_text_pdf(content=CALL_SHEET_CONTENT):
    stream = zlib.compress(content)
    return PDF_TEMPLATE % (len(stream), stream)


def create_scanned_pdf():
    output = io.BytesIO()
    with pdfium.PdfDocument(create_text_pdf()) as document:
        document[0].render(scale=200 / 72).to_pil().save(output, "PDF", resolution=200)
    return output.getvalue()
