"""Writes openapi.json, or the file named by the first argument: `python -m dev.export_openapi`."""

import json
import sys
from pathlib import Path

from pennant.app import create_api

DEFAULT_OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

output_path = Path(sys.argv[1]) if len(sys.argv) > 1 else DEFAULT_OUTPUT_PATH
output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
