"""Imports every table, so that Alembic sees the whole schema."""

import viscope.ai.models
import viscope.auth.models
import viscope.calibrations.models
import viscope.changes.models
import viscope.jobs.models
import viscope.media.models
import viscope.organizations.models
import viscope.presets.models
import viscope.rate_limits.models
import viscope.realtime.models
import viscope.rooms.models
import viscope.runs.models
import viscope.simulations.models
import viscope.tasks.models
import viscope.users.models
import viscope.workstations.models  # noqa: F401
from viscope.database import Base

metadata = Base.metadata
