from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from viscope.auth.dependencies import CurrentUser
from viscope.dependencies import DatabaseSession
from viscope.pagination import Page, PageQuery, SortOrder, fetch_page
from viscope.path_parameters import SimulationId
from viscope.quotas.dependencies import DATA_QUOTA, DELETION_RATE_LIMIT
from viscope.simulations.models import Simulation
from viscope.simulations.schemas import SimulationDetail, SimulationInput
from viscope.simulations.service import SIMULATIONS, save_simulation

router = APIRouter(prefix="/simulations", tags=["simulations"])

NEWEST_FIRST = SortOrder(Simulation.created_at, Simulation.id, is_descending=True)


@router.get("")
def list_simulations(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> Page[SimulationDetail]:
    statement = select(Simulation).where(Simulation.owner_id == user.id)
    return fetch_page(session, statement, NEWEST_FIRST, query, SimulationDetail.model_validate)


@router.get("/{simulationId}")
def get_simulation(
    session: DatabaseSession, user: CurrentUser, simulation_id: SimulationId
) -> SimulationDetail:
    return SimulationDetail.model_validate(SIMULATIONS.get_row(session, user.id, simulation_id))


@router.put("/{simulationId}", dependencies=[DATA_QUOTA])
def put_simulation(
    session: DatabaseSession, user: CurrentUser, simulation_id: SimulationId, body: SimulationInput
) -> SimulationDetail:
    return SimulationDetail.model_validate(save_simulation(session, user.id, simulation_id, body))


@router.delete("/{simulationId}", status_code=204, dependencies=[DELETION_RATE_LIMIT])
def delete_simulation(
    session: DatabaseSession, user: CurrentUser, simulation_id: SimulationId
) -> None:
    SIMULATIONS.delete_row(session, user.id, simulation_id)
