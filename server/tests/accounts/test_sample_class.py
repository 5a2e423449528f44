from fastapi import FastAPI

from tests.support.database import count_rows
from viscope.runs.models import Run
from viscope_dev.sample_class import seed_sample_class


def test_sample_class_is_seeded_once(app: FastAPI) -> None:
    seed_sample_class(app)
    seed_sample_class(app)

    assert count_rows(app.state.context, Run) == 6
