from datetime import timedelta

import time_machine
from sqlalchemy import func, select

from viscope.context import AppContext
from viscope.database import Base, get_current_time


def count_rows(context: AppContext, model: type[Base]) -> int:
    with context.session_factory() as session:
        return session.scalars(select(func.count()).select_from(model)).one()


def advance_time(**duration: float) -> time_machine.travel:
    return time_machine.travel(get_current_time() + timedelta(**duration))
