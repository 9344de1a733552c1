"""The base class and field types of the board's requests."""

from typing import Annotated, Literal

from pydantic import ConfigDict, StringConstraints

from pennant.core.schemas import SINGLE_LINE_PATTERN, RequestModel
from pennant.payments.schemas import ChargeableCents

Name = Annotated[str, StringConstraints(min_length=1, max_length=80, pattern=SINGLE_LINE_PATTERN)]
FeeCents = Literal[0] | ChargeableCents


class AdminRequest(RequestModel):
    # A board types its requests, and a misspelled field would otherwise get its default value.
    model_config = ConfigDict(extra="forbid")
