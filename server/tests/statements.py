from collections import Counter
from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def count_statements(engine):
    counts = Counter()

    def count_statement(statement, **arguments):
        counts[statement] += 1

    event.listen(engine.sync_engine, "before_cursor_execute", count_statement, named=True)
    try:
        yield counts
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", count_statement)
