"""Valid request bodies for tests and benchmarks: a 5 mm steel ball that falls at 0.05 m/s."""

import math
from typing import Any

from viscope.database import JsonObject

FRAME_INTERVAL_MS = 1000 / 60
SPEED_M_PER_S = 0.05
START_HEIGHT_M = 0.55
IMAGE_SIZE = {"width": 720, "height": 1280}
INSTANT = "2026-03-02T09:30:00.000Z"


def build_conditions() -> JsonObject:
    return {
        "params": {
            "liquidId": "glycerol_100",
            "tempC": 20,
            "ballDiameterMm": 5,
            "ballDensityKgM3": 7800,
            "cylinderInnerDiameterMm": 40,
            "liquidHeightMm": 560,
        },
        "liquid": {
            "name": "",
            "densityKgM3": 1260,
            "viscosityPaS": 1.4,
            "tempCoeff": 7200,
            "refTempC": 20,
            "thermalExpansionPerK": 0.0005,
            "refractiveIndex": 1.47,
        },
    }


def build_camera_view(frame_index: int = 0) -> JsonObject:
    # Full-length decimals, so that a body is as large as a phone's.
    jitter = math.sin(frame_index + 1) / 1000
    return {
        "pose": {
            "position": {"x": 0.6 + jitter, "y": jitter, "z": 0.3 - jitter},
            "orientation": {
                "x": 0.5 + jitter,
                "y": 0.5 - jitter,
                "z": 0.5 + jitter,
                "w": 0.5 - jitter,
            },
        },
        "intrinsics": {"fx": 1000 + jitter, "fy": 1000 + jitter, "cx": 359.5, "cy": 639.5},
    }


def build_scale_marks() -> JsonObject:
    return {
        **build_camera_view(),
        "topPixel": {"x": 360, "y": 200},
        "bottomPixel": {"x": 360, "y": 1100},
        "imageSize": IMAGE_SIZE,
    }


def build_calibration() -> JsonObject:
    return {
        "centre": {"x": 0, "y": 0, "z": 0},
        "directionUnit": {"x": 1, "y": 0, "z": 0},
        "quality": 0.9,
        "referenceView": {**build_camera_view(), "imageSize": IMAGE_SIZE},
        "hasDepth": False,
        "createdAt": INSTANT,
    }


def build_analysis(**overrides: object) -> JsonObject:
    return {
        "windowStartMs": 0,
        "windowEndMs": 650,
        "pointCount": 40,
        "residualRmsM": 0.0001,
        "vTerminal": SPEED_M_PER_S,
        "viscosityPaS": 1.371,
        "reynolds": 0.23,
        "wallCorrection": 1.3,
        "dragFactor": 1.35,
        "dragCorrectedViscosityPaS": 1.32,
        "uncertainty": None,
        "warnings": [],
        **overrides,
    }


def build_run(**overrides: object) -> JsonObject:
    return {
        **build_conditions(),
        "displayCode": "4F2A",
        "roomId": None,
        "calibrationId": None,
        "source": "tracked",
        "state": "analysed",
        "startedAt": INSTANT,
        "endedAt": None,
        "notes": "",
        "scaleMarks": build_scale_marks(),
        "events": [{"tMs": 0, "kind": "enterLiquid"}],
        "manualTiming": None,
        "window": None,
        "instrumentUncertainties": {
            "ballDiameterMm": 0.01,
            "cylinderInnerDiameterMm": 0.1,
            "liquidHeightMm": 1,
            "ballDensityKgM3": 30,
            "liquidDensityKgM3": 3,
            "tempC": 0.3,
        },
        "leadingResult": "ladenburg",
        "analysis": build_analysis(),
        "video": {"key": None, "startMs": 0, "durationMs": 10_000, "imageSize": IMAGE_SIZE},
        "parameterEdits": [],
        "reviewComment": None,
        "revision": 0,
        **overrides,
    }


def build_track(point_count: int = 3) -> dict[str, list[Any]]:
    track: dict[str, list[Any]] = {"points": [], "observations": [], "cameraPath": []}
    for index in range(point_count):
        t_ms = index * FRAME_INTERVAL_MS
        jitter = math.cos(index + 1) / 10_000
        confidence = 0.9 + jitter
        z = START_HEIGHT_M - SPEED_M_PER_S * t_ms / 1000 + jitter
        sample = {"tMs": t_ms, **build_camera_view(index)}
        pixel = {"x": 360 + jitter, "y": 1100 - z * 1600}
        track["points"].append(
            {"tMs": t_ms, "x": jitter, "y": -jitter, "z": z, "confidence": confidence}
        )
        handles = {
            "topPixel": {"x": 360 + jitter, "y": 200 + jitter},
            "bottomPixel": {"x": 360 - jitter, "y": 1100 + jitter},
        }
        track["observations"].append(
            {**sample, "pixel": pixel, "confidence": confidence, "handles": handles}
        )
        track["cameraPath"].append(sample)
    return track


def build_reference() -> JsonObject:
    return {
        "kind": "imported",
        "source": "solver.csv",
        "vTerminal": 0.049,
        "viscosityPaS": 1.4,
        "reynolds": 0.22,
        "trajectory": [{"tMs": 0, "z": 0.55}, {"tMs": 1000, "z": 0.501}],
    }


def build_view() -> JsonObject:
    observations = build_track()["observations"]
    return {"scaleMarks": build_scale_marks(), "observations": observations, "events": []}


def build_preset(**overrides: object) -> JsonObject:
    return {**build_conditions(), "name": "Bench glycerol", "updatedAt": INSTANT, **overrides}


def build_simulation() -> JsonObject:
    summary = {"vTerminal": 0.049, "re": 0.22}
    return {**build_conditions(), "createdAt": INSTANT, "resultSummary": summary}
