#!/bin/sh
# Regenerates the API description and types, and fails if either changed.
set -eu
generated_files="server/openapi.json src/services/generated/api.ts"

previous_checksums=$(cksum $generated_files)
npm run --silent generate:api
if [ "$previous_checksums" != "$(cksum $generated_files)" ]; then
  echo "Stale generated files were rewritten; commit them: $generated_files" >&2
  exit 1
fi
