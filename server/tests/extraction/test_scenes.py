import pytest

from tests.extraction.helpers import extract_call_sheet

TABLE = """
SCENE   SET / DESCRIPTION     CAST    D/N   PAGES
14      INT KITCHEN           1, 2    D1    1 2/8
        Ada burns the toast
"""
CENTRED_TABLE = """
SCENE   SET / DESCRIPTION     CAST    D/N   PAGES
        INT KITCHEN
14                            1, 2    D1    1 2/8
        Ada burns the toast
"""
TWO_LINE_STRIP = """
Sheet #: 31   Scenes:   INT   KITCHEN               1, 2
1 2/8 pgs     14        Day   Ada burns the toast
"""
STRIP_WITH_LABELS_ABOVE = """
Scn   INT   KITCHEN           DAY   Pgs     Cast
14    Ada burns the toast     D1    1 2/8   1, 2
"""


def read_numbers(body):
    return [scene.number for scene in extract_call_sheet(body).scenes]


@pytest.mark.parametrize("body", [TABLE, CENTRED_TABLE, TWO_LINE_STRIP, STRIP_WITH_LABELS_ABOVE])
def test_reads_every_part_of_a_scene(body):
    scenes = extract_call_sheet(body).scenes

    assert [(scene.number, scene.description, scene.cast_numbers, scene.pages) for scene in scenes] == [
        ("14", "INT KITCHEN \u2013 Ada burns the toast", ["1", "2"], "1 2/8")
    ]


def test_reads_a_set_name_above_a_centred_number():
    assert extract_call_sheet(CENTRED_TABLE).scenes[0].description.startswith("INT KITCHEN")


@pytest.mark.parametrize("number", ["54A", "A12", "7Apt", "106A pt2", "15 p2", "85/86pt", "5/20", "101-2B", "1.79"])
def test_reads_a_scene_number_spelling(number):
    assert read_numbers(f"{number}   EXT   QUAY") == [number]


def test_reads_several_numbers_on_one_strip():
    assert read_numbers("12, 13   EXT   QUAY") == ["12", "13"]


def test_reads_a_labelled_list():
    assert read_numbers("Scenes: 4, 5, 9A") == ["4", "5", "9A"]


def test_reads_a_strip_without_a_setting_from_its_column():
    assert read_numbers("12   EXT   QUAY      2/8\n\n13         MONTAGE   1/8") == ["12", "13"]


def test_reads_a_number_that_runs_into_its_description():
    assert read_numbers(f"{TABLE}101-2B Ben waits outside      2       D1    1/8") == ["14", "101-2B"]


def test_takes_no_scene_from_a_page_count_under_the_number():
    assert read_numbers("SC/PGS   SET\n14       Kitchen\n3/8      Ada burns the toast") == ["14"]


def test_takes_no_scene_from_a_time_in_a_running_order():
    assert read_numbers("0900   INT KITCHEN\n1430   EXT QUAY") == []


def test_reads_a_cast_list_that_wraps_above_the_number():
    scene = extract_call_sheet("SCENE   SET    CAST\n               1, 2,\n14      Hall   3, 4").scenes[0]

    assert scene.cast_numbers == ["1", "2", "3", "4"]


@pytest.mark.parametrize("synopsis", ["Total darkness", "TOMORROW NEVER COMES"])
def test_an_ordinary_word_does_not_end_a_table(synopsis):
    assert read_numbers(f"SCENE   SET\n14      Hall\n        {synopsis}\n15      Yard") == ["14", "15"]


def test_ends_a_scene_table_at_the_cast_table():
    assert read_numbers(f"{TABLE}ID      CHARACTER     ARTISTE\n1       Ada           Mia Cole") == ["14"]


def test_takes_no_scene_from_the_requirements_beside_a_table():
    assert read_numbers(f"{TABLE}PROPS   Scene 92: lantern") == ["14"]


def test_tells_a_lone_cast_number_from_whole_pages_by_column():
    scene = extract_call_sheet(f"{TABLE}15      EXT YARD              3       D1    2").scenes[1]

    assert (scene.cast_numbers, scene.pages) == (["3"], "2")


def test_a_day_has_the_cast_of_its_scenes():
    day = extract_call_sheet(f"{TABLE}15      EXT YARD              10, 2   D1    2").days[0]

    assert day.cast_numbers == ["1", "2", "10"]


def test_a_description_omits_the_column_heading_above_it():
    assert extract_call_sheet("SCENE   SYNOPSIS\n14      Ada waits").scenes[0].description == "Ada waits"


def test_a_description_omits_the_banner_above_it():
    body = f"SCENE   SYNOPSIS\n{' ' * 40}COMPANY MOVE\n14      Ada burns the toast while Ben waits"

    assert extract_call_sheet(body).scenes[0].description == "Ada burns the toast while Ben waits"


def test_a_description_omits_the_field_under_the_number():
    body = "2.15    EXT/DAY  Quay\nStudio 02 - 1975 Ada waits for the boat"

    assert extract_call_sheet(body).scenes[0].description == "EXT/DAY Quay \u2013 Ada waits for the boat"


def test_joins_a_part_that_wraps_under_its_number():
    assert read_numbers("106A   EXT   QUAY\npt2          Ada waits") == ["106A pt2"]
