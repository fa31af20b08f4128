import numpy as np
import pytest
from PIL import Image, ImageOps

from app.extraction.errors import ExtractionError
from app.extraction.layout import Word
from app.extraction.pipeline import extract_schedule
from app.extraction.scans.corrections import correct_line, correct_text
from app.extraction.scans.density import scale_page_limit
from app.extraction.scans.preprocessing import clean_image, measure_skew
from tests.extraction.helpers import create_options, create_scan_pdf, join_pdfs, read_fixture_pdf, render_fixture


@pytest.fixture(scope="module")
def page_image():
    """A call sheet for 7 June 2027 with a unit call at 07:00."""
    return render_fixture("text-layer-drawn-out-of-order")


def read_calls(image):
    return [(str(day.date), day.unit_call) for day in extract_schedule(create_scan_pdf(image), create_options()).days]


@pytest.mark.parametrize("angle", [2, 90, 180, 270])
def test_reads_a_rotated_scan(page_image, angle):
    assert read_calls(page_image.rotate(angle, Image.BICUBIC, expand=True, fillcolor=255)) == [("2027-06-07", "07:00")]


def test_reads_light_text_on_a_dark_banner(page_image):
    image = page_image.copy()
    banner_box = (40, 40, image.width - 40, image.height // 4)
    image.paste(ImageOps.invert(image.crop(banner_box)), banner_box)

    assert read_calls(image) == [("2027-06-07", "07:00")]


def test_returns_words_only_for_the_scanned_pages_of_a_mixed_document(page_image):
    pdf_bytes = join_pdfs(read_fixture_pdf("call-sheet-labelled"), create_scan_pdf(page_image))

    scan_pages = extract_schedule(pdf_bytes, create_options()).scan_pages

    assert [(page.page_number, page.items[0].text) for page in scan_pages] == [(2, "CALL")]


def test_reads_the_cast_of_a_scanned_day_out_of_days():
    days = extract_schedule(create_scan_pdf(render_fixture("day-out-of-days")), create_options()).days

    assert days[0].cast_numbers == ["1", "2", "6"]


def test_a_blank_scan_has_no_days():
    with pytest.raises(ExtractionError) as error:
        read_calls(Image.new("L", (850, 1100), 255))

    assert error.value.code == "no_days_found"


def test_refuses_a_long_scan_with_the_page_limit(page_image):
    with pytest.raises(ExtractionError) as error:
        extract_schedule(create_scan_pdf(*[page_image] * 3), create_options(max_scan_page_count=2))

    assert (error.value.code, error.value.details) == ("scan_too_long", {"maxPageCount": 2})


def test_refuses_a_dense_scan_with_a_lower_page_limit():
    pixels = np.full((1100, 850), 255, np.uint8)
    pixels[50:1010, 25:825] = np.tile(
        np.pad(np.zeros((7, 3), np.uint8), ((0, 9), (0, 7)), constant_values=255), (60, 80)
    )
    page_of_4800_letters = Image.fromarray(pixels)

    with pytest.raises(ExtractionError) as error:
        extract_schedule(create_scan_pdf(*[page_of_4800_letters] * 8), create_options(max_scan_page_count=11))

    assert (error.value.code, error.value.details) == ("scan_too_long", {"maxPageCount": 5})


def test_sparse_pages_do_not_raise_the_page_limit():
    assert scale_page_limit(30, [0, 900]) == 30


def test_refuses_an_image_with_too_many_pixels():
    pdf_bytes = create_scan_pdf(Image.new("1", (10_001, 10_000), 1))

    with pytest.raises(ExtractionError) as error:
        extract_schedule(pdf_bytes, create_options())

    assert error.value.code == "too_much_content"


def test_measures_the_skew(page_image):
    skewed_image = page_image.rotate(-1.5, Image.BICUBIC, fillcolor=255)

    assert measure_skew(np.array(skewed_image)) == pytest.approx(1.5, abs=0.2)


def test_erases_ruling_lines():
    image = np.full((600, 600), 255, np.uint8)
    image[300:303, 50:550] = image[50:550, 300:303] = 0

    assert clean_image(image, pixels_per_point=3).min() == 255


@pytest.mark.parametrize(
    ("text", "expected"),
    [("7:O0AM", "7:00AM"), ("l0;30", "10:30"), ("8:00AN", "8:00AM"), ("|Gaffer", "Gaffer"), ("WwW", "W")],
)
def test_corrects_a_misread_word(text, expected):
    assert correct_text(text) == expected


@pytest.mark.parametrize("text", ["SS:1550", "SO:OD", "7:00A", "1st"])
def test_leaves_another_word_unchanged(text):
    assert correct_text(text) == text


def test_gives_the_words_of_a_line_one_baseline():
    words = correct_line([Word("Day", 0, 2.7, 18, 12), Word("one", 21, 4.6, 38, 10)])

    assert [word.bottom for word in words] == pytest.approx([10, 10])
