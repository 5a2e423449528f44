from uuid import UUID

from sqlalchemy.orm import Session

from viscope.changes.owned_resources import OwnedResource
from viscope.simulations.models import Simulation
from viscope.simulations.schemas import SimulationInput

SIMULATIONS = OwnedResource("simulation", Simulation)


def save_simulation(
    session: Session, owner_id: UUID, simulation_id: UUID, body: SimulationInput
) -> Simulation:
    SIMULATIONS.lock_row(session, owner_id, simulation_id)
    simulation = Simulation(id=simulation_id, owner_id=owner_id, **body.dump_columns())
    return SIMULATIONS.save_row(session, simulation)
