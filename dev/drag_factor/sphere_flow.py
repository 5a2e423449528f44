"""Steady axisymmetric Navier-Stokes flow past a sphere in a tube, in the frame of the sphere.

Diameter, speed and viscosity are 1, so the density equals the Reynolds number. The elements are
Taylor-Hood (quadratic velocity, linear pressure).
"""

import math
from collections.abc import Iterator
from typing import Any

import numpy as np
from scipy.sparse import block_array
from skfem import Basis, BilinearForm, ElementTriP1, ElementTriP2, ElementVector, condense, solve
from skfem.helpers import ddot, div, dot, grad, mul
from tube_mesh import SPHERE_RADIUS, TUBE_HALF_LENGTH_RADII, create_tube_mesh

INTEGRATION_ORDER = 5
MAX_NEWTON_STEP_COUNT = 12
# Newton's method converges quadratically: the error after a step is far below the step.
NEWTON_STEP_TOLERANCE = 1e-3
BOUNDARY_TOLERANCE = 1e-9

# scikit-fem has no type annotations for the fields that it passes to a form.
Field = Any


def integrate_viscous_term(trial: Field, test: Field, data: Field) -> Field:
    radius = data.x[1]
    return ddot(grad(trial), grad(test)) * radius + trial[1] * test[1] / radius


def integrate_divergence(trial: Field, test: Field, data: Field) -> Field:
    return -(div(trial) * data.x[1] + trial[1]) * test


def integrate_convection_jacobian(trial: Field, test: Field, data: Field) -> Field:
    velocity = data["velocity"]
    return dot(mul(grad(trial), velocity) + mul(grad(velocity), trial), test) * data.x[1]


def solve_drag_factors(diameter_ratio: float, reynolds_numbers: list[float]) -> Iterator[float]:
    """Yield K = F/(3 pi eta d v) for ascending reynolds_numbers; each solve starts the next."""
    mesh = create_tube_mesh(diameter_ratio)
    basis = Basis(mesh, ElementVector(ElementTriP2()), intorder=INTEGRATION_ORDER)
    pressure_basis = basis.with_element(ElementTriP1())
    viscous = BilinearForm(integrate_viscous_term).assemble(basis)
    divergence = BilinearForm(integrate_divergence).assemble(basis, pressure_basis)

    tube_radius = SPHERE_RADIUS / diameter_ratio
    inlet_z = -TUBE_HALF_LENGTH_RADII * tube_radius
    sphere = basis.get_dofs(lambda x: np.hypot(x[0], x[1]) < SPHERE_RADIUS)
    axis = basis.get_dofs(lambda x: x[1] < BOUNDARY_TOLERANCE)
    inlet_and_wall = basis.get_dofs(
        lambda x: (x[0] < inlet_z + BOUNDARY_TOLERANCE) | (x[1] > tube_radius - BOUNDARY_TOLERANCE)
    )
    fixed_dofs = np.unique(np.concatenate([sphere.all(), inlet_and_wall.all(), axis.all("u^2")]))
    state = np.zeros(basis.N + pressure_basis.N)
    state[inlet_and_wall.all("u^1")] = 1

    for reynolds in reynolds_numbers:
        for _ in range(MAX_NEWTON_STEP_COUNT):
            velocity = state[: basis.N]
            convection = reynolds * BilinearForm(integrate_convection_jacobian).assemble(
                basis, velocity=basis.interpolate(velocity)
            )
            blocks = [[viscous + convection, divergence.T], [divergence, None]]
            jacobian = block_array(blocks, format="csr")
            load = np.concatenate([convection @ velocity / 2, pressure_basis.zeros()])
            state = solve(*condense(jacobian, load, x=state, D=fixed_dofs))
            if reynolds == 0 or np.abs(state[: basis.N] - velocity).max() < NEWTON_STEP_TOLERANCE:
                break
        else:
            raise RuntimeError(f"No convergence at {diameter_ratio=}, {reynolds=}")
        # The reaction at the sphere's nodes converges faster than an integral of the stress.
        reaction = (jacobian @ state - load)[sphere.all("u^1")].sum()
        yield float(-2 * math.pi * reaction / (3 * math.pi))
