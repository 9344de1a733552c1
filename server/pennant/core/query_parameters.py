"""Parameters of statements that are built once, at import time."""

from sqlalchemy import DateTime, bindparam

from pennant.core.clock import get_current_time

# Evaluated at each execution.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))
