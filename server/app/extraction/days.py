"""Assembles one day, and its scenes, from its section."""

from typing import NamedTuple
from uuid import uuid4

from app.extraction.evidence import FieldValue, create_evidence
from app.extraction.labelled_addresses import find_unit_base
from app.extraction.labelled_times import find_unit_call, find_wrap
from app.extraction.my_call import find_my_call
from app.extraction.notes import find_notes
from app.extraction.resolve_dates import ResolvedDate
from app.extraction.rows import Row
from app.extraction.scenes.assembly import SceneLayout, read_scenes
from app.extraction.schemas import Evidence, EvidenceField, ExtractedDay, Scene
from app.extraction.sections import Section
from app.extraction.titles import find_block, find_unit
from app.extraction.vocabulary import PhraseMatcher

# An advance day states its times at its top. Later rows can be the main day's crew list.
ADVANCE_HEADER_ROW_COUNT = 3


class DocumentContext(NamedTuple):
    """What is read once for the whole document."""

    title_rows: list[Row]
    scene_layout: SceneLayout
    user_matcher: PhraseMatcher


def build_day(section: Section, date: ResolvedDate, context: DocumentContext) -> tuple[ExtractedDay, list[Scene]]:
    day_id = uuid4()
    scenes = read_scenes(section.rows, context.scene_layout, day_id)
    rows = section.rows[:ADVANCE_HEADER_ROW_COUNT] if section.is_advance else section.rows
    unit_call, own_call = find_unit_call(rows), find_my_call(rows, context.user_matcher)
    fields: dict[EvidenceField, FieldValue | None] = {
        "unitCall": unit_call,
        "myCall": own_call or (unit_call.flag("no_department_call") if unit_call else None),
        "wrap": find_wrap(rows),
        "unitBase": find_unit_base(rows),
    }
    values = {name: field.value for name, field in fields.items() if field}
    evidence = _create_heading_evidence(section, date) | {
        name: field.evidence for name, field in fields.items() if field
    }
    scene_cast_numbers = list(dict.fromkeys(number for scene in scenes for number in scene.cast_numbers))
    naming_rows = [section.date_row, *(row for row in context.title_rows if row.find_labels("callSheet", "schedule"))]
    day = ExtractedDay(
        id=day_id,
        date=date.value,
        day_number=section.day_number,
        block=find_block(naming_rows),
        unit=find_unit(naming_rows),
        is_advance=section.is_advance,
        unit_call=values.get("unitCall"),
        my_call=values.get("myCall"),
        is_my_call_fallback=own_call is None,
        wrap=values.get("wrap"),
        unit_base=values.get("unitBase"),
        notes=find_notes(rows),
        cast_numbers=sorted(section.cast_numbers or scene_cast_numbers, key=lambda number: (len(number), number))
        or None,
        confidence=min(entry.confidence for entry in evidence.values()),
        evidence=evidence,
    )
    return day, scenes


def _create_heading_evidence(section: Section, date: ResolvedDate) -> dict[EvidenceField, Evidence]:
    page_number, cells = section.date_row.page_number, [section.date_row.get_cell(section.date.end - 1)]
    evidence: dict[EvidenceField, Evidence] = {"date": create_evidence(page_number, cells, date.reason)}
    if section.day_number is not None:
        evidence["dayNumber"] = create_evidence(page_number, cells)
    return evidence
