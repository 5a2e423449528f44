import pytest

from tests.api.sample_resources import SampleResources, create_sample_resources
from tests.support.classroom import Classroom


@pytest.fixture
def resources(classroom: Classroom) -> SampleResources:
    return create_sample_resources(classroom)
