from viscope.errors import ConflictError
from viscope.runs.models import Run


class RunAcceptedError(ConflictError):
    code = "run_accepted"

    def __init__(self, run: Run) -> None:
        super().__init__(f"Run {run.id} is accepted, at revision {run.revision}")


class StaleRevisionError(ConflictError):
    code = "stale_revision"


class InvalidStateError(ConflictError):
    code = "invalid_state"


def check_revision(run: Run, revision: int) -> None:
    if revision == run.revision:
        return
    if run.state == "accepted":
        raise RunAcceptedError(run)
    raise StaleRevisionError(f"revision is {revision}, the run is at {run.revision}", "revision")
