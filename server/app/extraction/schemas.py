"""The input options of an extraction, and its result, which is the body of `POST /v1/extract`."""

import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Confidence = Annotated[float, Field(ge=0, le=1)]
ClockTime = Annotated[str, Field(pattern=r"^\d{2}:\d{2}$", examples=["07:30"])]
DocumentKind = Literal["call_sheet", "schedule"]
EvidenceField = Literal["date", "dayNumber", "unitCall", "myCall", "wrap", "unitBase"]


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


class ExtractionOptions(BaseModel):
    department: str
    match_terms: list[str]
    today: datetime.date
    max_page_count: int
    max_scan_page_count: int
    ocr_process_count: int


class Evidence(CamelCaseModel):
    """Where a value was read, and how far it can be trusted. 0.5 or less is low confidence."""

    confidence: Confidence
    reason: str | None
    page_number: int
    source_text: str


class ExtractedDay(CamelCaseModel):
    id: UUID = Field(default_factory=uuid4)
    date: datetime.date
    day_number: int | None = None
    block: str | None = None
    unit: str | None = None
    is_advance: bool = False
    unit_call: ClockTime | None = None
    my_call: ClockTime | None = None
    is_my_call_fallback: bool = True
    wrap: ClockTime | None = None
    unit_base: str | None = None
    notes: str | None = None
    cast_numbers: list[str] | None = None
    confidence: Confidence = 1
    evidence: dict[EvidenceField, Evidence] = {}


class Scene(CamelCaseModel):
    id: UUID = Field(default_factory=uuid4)
    shoot_day_id: UUID
    number: str
    description: str
    cast_numbers: list[str]
    pages: str | None


class TextItem(CamelCaseModel):
    """One recognised word. Lengths are in points, from the top left of the upright page."""

    text: str
    x: float
    y: float
    width: float
    height: float
    angle: float = 0
    confidence: Confidence


class ScanPage(CamelCaseModel):
    page_number: int
    width: float
    height: float
    is_scan: bool = True
    items: list[TextItem]


class ExtractionResult(CamelCaseModel):
    kind: DocumentKind
    colour: str | None = None
    colour_name: str | None = None
    issue_date: datetime.date | None = None
    page_count: int
    days: list[ExtractedDay]
    scenes: list[Scene]
    confidence: Confidence
    scan_pages: list[ScanPage]
