#!/bin/sh
# Runs the Python of the server's virtual environment in server/.
cd "$(dirname "$0")/../server" || exit 1
if [ ! -x .venv/bin/uvicorn ]; then
  echo "The server's packages are missing: run 'npm run server:install'." >&2
  exit 1
fi
exec .venv/bin/python "$@"
