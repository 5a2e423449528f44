from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from viscope.ai.evidence import Reference, RunEvidence
from viscope.parameters import Liquid, RunParameters
from viscope.runs.analysis_schemas import Analysis
from viscope.runs.models import Run, RunReference


def load_references(session: Session, run_ids: list[UUID]) -> dict[UUID, Reference]:
    """The latest reference of each run."""
    rows = session.scalars(
        select(RunReference)
        .options(defer(RunReference.trajectory))
        .where(RunReference.run_id.in_(run_ids))
        .order_by(RunReference.created_at)
    )
    return {
        row.run_id: Reference(row.kind == "imported", row.v_terminal, row.viscosity_pa_s)
        for row in rows
    }


def load_runs(session: Session, run_ids: list[UUID]) -> dict[UUID, RunEvidence]:
    """Newest first. The caller has checked that it may read `run_ids`."""
    references = load_references(session, run_ids)
    runs = session.scalars(
        select(Run)
        .where(Run.id.in_(run_ids), Run.analysis.is_not(None))
        .order_by(Run.started_at.desc(), Run.id)
    )
    return {
        run.id: RunEvidence(
            id=run.id,
            display_code=run.display_code,
            state=run.state,
            source=run.source,
            started_at=run.started_at,
            notes=run.notes,
            params=RunParameters.model_validate(run.params),
            liquid=Liquid.model_validate(run.liquid),
            analysis=Analysis.model_validate(run.analysis),
            leads_with_drag_correction=run.leading_result == "dragCorrected",
            thermometer_uncertainty_c=run.instrument_uncertainties["tempC"],
            tracking_loss_count=sum(event["kind"] == "trackingLost" for event in run.events),
            reference=references.get(run.id),
        )
        for run in runs
    }
