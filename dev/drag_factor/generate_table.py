"""Solve every case of the drag table again and compare the result with the app's copy."""

import argparse
import json
import sys
from pathlib import Path

from sphere_flow import solve_drag_factors

TABLE_PATH = Path(__file__).parents[2] / "utils" / "physics" / "dragFactorTable.json"
MAX_RELATIVE_DIFFERENCE = 0.001


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output", type=Path, help="write the regenerated table to this file")
    options = parser.parse_args()

    table = json.loads(TABLE_PATH.read_text())
    rows = []
    differences = []
    for ratio, stored_row in zip(table["diameterRatios"], table["dragFactors"], strict=True):
        row = [round(factor, 5) for factor in solve_drag_factors(ratio, table["reynoldsNumbers"])]
        pairs = zip(row, stored_row, strict=True)
        differences.append(max(abs(factor / stored - 1) for factor, stored in pairs))
        rows.append(row)
        sys.stdout.write(f"d/D = {ratio}: largest difference {differences[-1]:.3%}\n")
        sys.stdout.flush()

    if options.output:
        options.output.write_text(json.dumps({**table, "dragFactors": rows}) + "\n")
    if max(differences) > MAX_RELATIVE_DIFFERENCE:
        sys.exit(f"The difference {max(differences):.3%} exceeds {MAX_RELATIVE_DIFFERENCE:.1%}.")


if __name__ == "__main__":
    main()
