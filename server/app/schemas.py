"""Request and response bodies, apart from the extraction result."""

from datetime import date
from typing import Literal

from fastapi import UploadFile
from pydantic import BaseModel, ConfigDict, Field

from app.errors import ErrorCode
from app.extraction.schemas import CamelCaseModel
from app.models import Plan


class ExtractionForm(BaseModel):
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    file: UploadFile = Field(description="The schedule PDF.", json_schema_extra={"format": "binary"})
    department: str = Field(min_length=1, max_length=40, examples=["Camera"])
    match_terms: str = Field(
        default="", alias="matchTerms", max_length=2000, description="Comma-separated.", examples=["2nd AC, DIT"]
    )


class Entitlement(CamelCaseModel):
    active: bool
    plan: Literal[Plan, "none"]
    period_start: date | None = Field(description="The first day of the current allowance period, in UTC.")
    reset_date: date | None = Field(description="The first day of the next allowance period, in UTC.")
    advanced_used: int
    advanced_limit: int


class Health(BaseModel):
    status: Literal["ok"]


class ErrorDetails(BaseModel):
    reset_date: date | None = Field(default=None, alias="resetDate", description="Set for `allowance_used`.")
    max_page_count: int | None = Field(default=None, alias="maxPageCount", description="Set for a page limit.")


class ErrorResponse(BaseModel):
    """The body of every error. `code` is stable; `message` is for developers and may change."""

    code: ErrorCode
    message: str
    details: ErrorDetails
