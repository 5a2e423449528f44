"""The meridian half-plane of a tube around a sphere of unit diameter, in coordinates (z, r)."""

import math

import numpy as np
from numpy.typing import NDArray
from skfem import MeshTri, MeshTri2

SPHERE_RADIUS = 0.5
TUBE_HALF_LENGTH_RADII = 7.0
RADIAL_GROWTH_RATE = 0.11
MIN_LAYER_COUNT = 18
EXTENSION_LAYER_COUNT = 14
WAKE_RAY_COUNT = 22
SIDE_RAY_COUNT = 30
FRONT_RAY_COUNT = 12

Grid = NDArray[np.float64]


def create_sphere_grid(tube_radius: float) -> Grid:
    """Return points on rays from the sphere to a square, with shape (ray, layer, 2)."""
    quarter = math.pi / 4
    angles = np.concatenate(
        [
            # The rays are denser downstream, where the wake is narrow.
            quarter * np.linspace(0, 1, WAKE_RAY_COUNT, endpoint=False) ** 1.4,
            np.linspace(quarter, 3 * quarter, SIDE_RAY_COUNT, endpoint=False),
            np.linspace(3 * quarter, math.pi, FRONT_RAY_COUNT + 1),
        ]
    )
    directions = np.stack([np.cos(angles), np.sin(angles)], axis=-1)
    outer_radii = tube_radius / np.abs(directions).max(axis=1)
    layer_count = math.ceil(math.log(tube_radius / SPHERE_RADIUS) / RADIAL_GROWTH_RATE)
    fractions = np.linspace(0, 1, max(layer_count, MIN_LAYER_COUNT) + 1) ** 1.25
    radii = SPHERE_RADIUS * (outer_radii[:, None] / SPHERE_RADIUS) ** fractions
    grid: Grid = radii[:, :, None] * directions[:, None, :]
    return grid


def extend_face(face: Grid) -> Grid:
    """Continue one end face of the square to the end of the tube."""
    scales = np.geomspace(1, TUBE_HALF_LENGTH_RADII, EXTENSION_LAYER_COUNT + 1)
    grid: Grid = face[:, None, :] * np.stack([scales, np.ones_like(scales)], axis=-1)
    return grid


def triangulate_grid(grid: Grid) -> Grid:
    """Return the corners of two triangles for each cell, with shape (triangle, 3, 2)."""
    first, second, third, fourth = grid[:-1, :-1], grid[1:, :-1], grid[1:, 1:], grid[:-1, 1:]
    halves = [np.stack([first, second, third], axis=2), np.stack([first, third, fourth], axis=2)]
    return np.concatenate(halves).reshape(-1, 3, 2)


def create_tube_mesh(diameter_ratio: float) -> MeshTri2:
    """Return quadratic triangles whose edges on the sphere follow its surface."""
    sphere_grid = create_sphere_grid(SPHERE_RADIUS / diameter_ratio)
    square = sphere_grid[:, -1]
    grids = [
        sphere_grid,
        extend_face(square[: WAKE_RAY_COUNT + 1]),
        extend_face(square[-FRONT_RAY_COUNT - 1 :]),
    ]
    corners = np.concatenate([triangulate_grid(grid) for grid in grids]).reshape(-1, 2)
    points, indices = np.unique(corners, axis=0, return_inverse=True)
    mesh = MeshTri2.from_mesh(MeshTri(points.T.copy(), indices.reshape(-1, 3).T.copy()))

    sphere_facets = mesh.facets_satisfying(lambda x: np.hypot(x[0], x[1]) < SPHERE_RADIUS)
    nodes = mesh.dofs.get_facet_dofs(sphere_facets).flatten()
    locations = mesh.doflocs.copy()
    locations[:, nodes] *= SPHERE_RADIUS / np.linalg.norm(locations[:, nodes], axis=0)
    return MeshTri2(locations, mesh.t)
